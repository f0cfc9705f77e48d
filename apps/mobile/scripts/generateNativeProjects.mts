import { cp, symlink } from 'node:fs/promises';
import { join } from 'node:path';
import { APP_DIRECTORY, runExpo } from './runExpo.mjs';

const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'assets', 'native', 'plugins'];

/** Writes `ios/` and `android/` into `outputDirectory`, leaving the app's directory unchanged. */
export async function generateNativeProjects(
  outputDirectory: string,
  variables: Record<string, string> = {},
): Promise<void> {
  for (const input of PREBUILD_INPUTS) {
    await cp(join(APP_DIRECTORY, input), join(outputDirectory, input), { recursive: true });
  }
  await symlink(join(APP_DIRECTORY, '../../node_modules'), join(outputDirectory, 'node_modules'));
  await runExpo(outputDirectory, ['prebuild', '--no-install'], variables);
}
