import { build } from 'esbuild';

await build({
  entryPoints: ['src/main.ts'],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  packages: 'external',
  // @iou/core is TypeScript source, so it is bundled. Other packages load from node_modules.
  alias: { '@iou/core': '../../packages/core/src/index.ts' },
  logLevel: 'info',
});
