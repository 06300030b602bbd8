import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join, resolve, sep } from 'node:path';
import { fileURLToPath } from 'node:url';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import { buildSync } from 'esbuild';
import { makeBaseMap } from './make-base-map';

const COMPRESSIBLE = /\.(js|css|html|json|svg|ttf)$/;
/** The last two levels take ten times as long to save a few percent. */
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };

const root = fileURLToPath(new URL('..', import.meta.url));
const app = resolve(root, 'apps/mobile');
const outDir = resolve(process.argv[2] ?? resolve(root, 'dist/web'));

function exportApp(): void {
  const expo = createRequire(resolve(app, 'package.json')).resolve('expo/bin/cli');
  const { status } = spawnSync(process.execPath, [expo, 'export', '-p', 'web', '--output-dir', outDir], {
    cwd: app,
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' },
  });
  if (status !== 0) process.exit(status ?? 1);
}

function builtFiles(): string[] {
  return readdirSync(outDir, { recursive: true, encoding: 'utf8' })
    .filter((file) => statSync(join(outDir, file)).isFile())
    .sort();
}

/** The worker lists each file with its hash, so any change to the app is also a change to the worker. */
function bundleServiceWorker(): void {
  const files = builtFiles().map((file) => ({
    url: `/${file.replaceAll(sep, '/')}`,
    revision: createHash('sha256')
      .update(readFileSync(join(outDir, file)))
      .digest('hex')
      .slice(0, 16),
  }));
  buildSync({
    entryPoints: [resolve(app, 'service-worker/index.ts')],
    outfile: join(outDir, 'service-worker.js'),
    bundle: true,
    minify: true,
    target: 'es2020',
    define: { BUILD_FILES: JSON.stringify(files), 'process.env.NODE_ENV': '"production"' },
  });
}

function precompress(): void {
  for (const file of builtFiles().filter((name) => COMPRESSIBLE.test(name))) {
    const path = join(outDir, file);
    const bytes = readFileSync(path);
    writeFileSync(`${path}.br`, brotliCompressSync(bytes, BROTLI));
    writeFileSync(`${path}.gz`, gzipSync(bytes, { level: 9 }));
  }
}

exportApp();
makeBaseMap(outDir);
bundleServiceWorker();
precompress();
