import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

// Builds the web app if it is missing, or if anything that goes into it has changed.
const INPUTS = ['package-lock.json', 'apps/mobile', 'packages', 'scripts'];
const NOT_INPUTS = /^(?:node_modules|\.expo|expo-env\.d\.ts|ios|android|dist|testing)$|\.test\./;
const STAMP = 'dist/web.stamp';

function filesIn(path: string): string[] {
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path)
    .filter((name) => !NOT_INPUTS.test(name))
    .sort()
    .flatMap((name) => filesIn(join(path, name)));
}

const hash = createHash('sha256');
for (const file of INPUTS.flatMap(filesIn)) hash.update(file).update(readFileSync(file));
const stamp = hash.digest('hex');

if (!existsSync('dist/web/index.html') || !existsSync(STAMP) || readFileSync(STAMP, 'utf8') !== stamp) {
  rmSync(STAMP, { force: true });
  execFileSync(process.execPath, ['--import', 'tsx', 'scripts/build-web.ts'], { stdio: 'inherit' });
  writeFileSync(STAMP, stamp);
}
