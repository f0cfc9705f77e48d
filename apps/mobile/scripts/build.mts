import { mkdtemp, readFile, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import * as v from 'valibot';
import { generateNativeProjects } from './generateNativeProjects.mjs';
import { APP_DIRECTORY, runExpo } from './runExpo.mjs';

const OUTPUT_DIRECTORY = join(APP_DIRECTORY, 'dist');
const DEVELOPMENT_SOURCE = /(^|\/)(dev|test|e2e)\/|\.test\.tsx?$/;

const ExportMetadataSchema = v.object({
  fileMetadata: v.record(v.string(), v.object({ bundle: v.string() })),
});
const SourceMapSchema = v.object({ sources: v.array(v.string()) });

async function readJson(path: string): Promise<unknown> {
  return JSON.parse(await readFile(path, 'utf8'));
}

async function findDevelopmentSources(bundlePath: string): Promise<string[]> {
  const { sources } = v.parse(SourceMapSchema, await readJson(`${bundlePath}.map`));
  return sources.filter((path) => !path.includes('node_modules/') && DEVELOPMENT_SOURCE.test(path));
}

async function exportBundles(): Promise<void> {
  await runExpo(APP_DIRECTORY, ['export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY]);
  const metadata = await readJson(join(OUTPUT_DIRECTORY, 'metadata.json'));
  const { fileMetadata } = v.parse(ExportMetadataSchema, metadata);

  for (const [platform, { bundle }] of Object.entries(fileMetadata)) {
    const bundlePath = join(OUTPUT_DIRECTORY, bundle);
    const developmentSources = await findDevelopmentSources(bundlePath);
    if (developmentSources.length > 0) {
      throw new Error(`The ${platform} bundle contains ${developmentSources.join(', ')}`);
    }
    const { size } = await stat(bundlePath);
    console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB of Hermes bytecode in dist/${bundle}`);
  }
}

async function verifyPrebuild(): Promise<void> {
  const outputDirectory = await mkdtemp(join(tmpdir(), 'iou-prebuild-'));
  try {
    await generateNativeProjects(outputDirectory);
    console.log('expo prebuild generated the iOS and Android projects');
  } finally {
    await rm(outputDirectory, { recursive: true });
  }
}

await exportBundles();
await verifyPrebuild();
