import { execFile } from 'node:child_process';
import { expect, onTestFinished, test } from 'vitest';
import { MAIN, startProduct } from './testing/product';
import { incidentRow, startStandIn } from './testing/stand-in';
import { scratchAddress } from './testing/store';
import { VERSION } from './version';

const run = (words, env = {}) =>
  new Promise((resolve) => {
    execFile(process.execPath, ['--import', 'tsx', MAIN, ...words], { env }, (error, out, err) =>
      resolve({ code: error?.code ?? 0, text: out + err }),
    );
  });

test('the command knows its version, and names what is wrong', async () => {
  expect(await Promise.all([run(['--version']), run(['probe', 'Colorado']), run([], { PORT: 'x' })])).toEqual(
    [
      { code: 0, text: `${VERSION}\n` },
      { code: 1, text: 'Colorado needs a key: set CO_API_KEY.\n' },
      { code: 1, text: 'Bad setting. PORT: must be a number from 0 to 65535\n' },
    ],
  );
});

test('probe says what was read and dropped, and which sources failed', async () => {
  const standIn = await startStandIn({ incidents: [incidentRow('a'), incidentRow('b', { lat: 'north' })] });
  onTestFinished(standIn.stop);
  const { code, text } = await run(['probe', 'standin'], { STAND_IN_URL: standIn.url });
  expect(code).toBe(1);
  expect(text).toMatch(/ok +incidents: 2 rows read; records: event 1\n +dropped 1: lat: /);
  expect(text).toMatch(/FAILED cameras: .* answered 404/);
});

test('SIGTERM stops a polling server cleanly, and its log is JSON', async () => {
  const standIn = await startStandIn({ incidents: [] });
  const product = await startProduct(standIn, await scratchAddress());
  onTestFinished(() => product.kill().then(standIn.stop));
  await product.feed();
  expect(await product.kill('SIGTERM')).toBe(0);
  const entries = product
    .log()
    .split('\n')
    .filter((line) => line.startsWith('{'))
    .map((line) => JSON.parse(line));
  expect(entries.at(-1)).toMatchObject({ msg: 'shutting down' });
  expect(entries.filter(({ level }) => level > 30)).toEqual([]);
});
