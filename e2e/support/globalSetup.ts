import { execFileSync, fork } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Exports the preview as static files, unless `PREVIEW_DIRECTORY` names an earlier export. */
async function exportPreview(): Promise<string> {
  if (process.env.PREVIEW_DIRECTORY) return process.env.PREVIEW_DIRECTORY;
  const outputDirectory = await mkdtemp(join(tmpdir(), 'iou-preview-'));
  // A development bundle keeps React's warnings, on which the tests fail.
  execFileSync(
    'npx',
    [
      'expo',
      'export',
      '--platform',
      'web',
      '--dev',
      '--no-minify',
      '--output-dir',
      outputDirectory,
    ],
    {
      cwd: 'dev/mobile',
      env: { ...process.env, EXPO_OFFLINE: '1' },
    },
  );
  return outputDirectory;
}

export default async function startServers() {
  const previewDirectory = await exportPreview();
  const servers = fork('e2e/support/servers.ts', [previewDirectory], {
    execArgv: ['--import', 'tsx'],
  });
  const [{ apiUrl, databaseUrl, previewUrl }] = await once(servers, 'message');
  process.env.E2E_API_URL = apiUrl;
  process.env.E2E_DATABASE_URL = databaseUrl;
  process.env.E2E_PREVIEW_URL = previewUrl;

  return async () => {
    servers.send('stop');
    await once(servers, 'exit');
    if (!process.env.PREVIEW_DIRECTORY) await rm(previewDirectory, { recursive: true });
  };
}
