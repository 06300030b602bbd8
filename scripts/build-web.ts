import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import { makeBaseMap } from './make-base-map';

const root = fileURLToPath(new URL('..', import.meta.url));
const app = resolve(root, 'apps/mobile');
const outDir = resolve(process.argv[2] ?? resolve(root, 'dist/web'));

const expo = createRequire(resolve(app, 'package.json')).resolve('expo/bin/cli');
const { status } = spawnSync(process.execPath, [expo, 'export', '-p', 'web', '--output-dir', outDir], {
  cwd: app,
  stdio: 'inherit',
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' },
});
if (status === 0) makeBaseMap(outDir);
process.exitCode = status ?? 1;
