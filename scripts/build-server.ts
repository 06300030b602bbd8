import { chmodSync } from 'node:fs';
import { build } from 'esbuild';
import manifest from '../package.json' with { type: 'json' };

// The workspace's own packages go into the bundle; what the package depends on is installed beside it.
await build({
  entryPoints: ['apps/server/src/main.ts'],
  outfile: manifest.bin['road-conditions'],
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  external: Object.keys(manifest.dependencies),
  banner: { js: '#!/usr/bin/env node' },
  logLevel: 'warning',
});
chmodSync(manifest.bin['road-conditions'], 0o755);
