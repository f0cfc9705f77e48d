import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

export const APP_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Runs the Expo CLI without network access. The rejection holds the CLI's error output. */
export async function runExpo(
  projectDirectory: string,
  cliArguments: string[],
  variables: Record<string, string> = {},
): Promise<void> {
  await promisify(execFile)(process.execPath, [EXPO_CLI_PATH, ...cliArguments], {
    cwd: projectDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', ...variables },
  });
}
