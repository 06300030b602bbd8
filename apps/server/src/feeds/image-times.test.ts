import { cameraReport } from '@roads/core';
import fc from 'fast-check';
import { describe, expect, onTestFinished, test } from 'vitest';
import { serverOn } from '../testing/server';
import { startStandIn } from '../testing/stand-in';
import { ImageTimeReader, isPublicAddress } from './image-times';

const TAKEN = '2026-01-05T08:00:00.000Z';
const modified = (time = TAKEN) => ({ headers: { 'last-modified': new Date(time).toUTCString() } });

describe('public addresses', () => {
  test.each(['8.8.8.8', '172.32.0.1', '2606:4700::1111'])('%s is public', (address) => {
    expect(isPublicAddress(address)).toBe(true);
  });

  test.each(
    `0.0.0.0 127.0.0.1 10.1.2.3 172.16.0.1 192.168.1.1 169.254.1.1 100.64.0.1 224.0.0.1 255.255.255.255
     :: ::1 fe80::1 fd00::1 fec0::1 ff02::1 ::7f00:1 64:ff9b::a00:1 2002:a00:1:: 2130706433 example.org`.split(
      /\s+/,
    ),
  )('%s is not', (address) => {
    expect(isPublicAddress(address)).toBe(false);
  });

  test('a private address stays private when written as IPv6', () => {
    const [network, byte] = [fc.constantFrom('10.9', '127.0', '192.168', '169.254'), fc.nat(255)];
    fc.assert(
      fc.property(network, byte, byte, (start, a, b) => !isPublicAddress(`::ffff:${start}.${a}.${b}`)),
    );
  });

  test.each(['127.0.0.1', 'localhost', '2130706433', '[::ffff:127.0.0.1]'])(
    'an image that a feed lists at %s is never asked for',
    async (host) => {
      const images = await startStandIn({ 'a.jpg': modified() });
      const reader = new ImageTimeReader({ mirrorUrl: undefined, contact: undefined }, Date.now);
      onTestFinished(() => reader.close().finally(images.stop));
      const imageUrl = `${images.url.replace('127.0.0.1', host)}/a.jpg`;
      const { value } = cameraReport({ id: 'a', name: 'A', roadway: '', routeId: null, imageUrl });
      const answer = await reader.read(new Map([['a', { json: JSON.stringify(value) }]]), ['a']);
      expect(answer).toEqual({ data: { a: null } });
      expect(images.requestsFor('a.jpg')).toEqual([]);
    },
  );
});

describe('image times', () => {
  async function serving(images) {
    const cameras = Object.keys(images).map((id) => ({
      id,
      name: id,
      roadway: 'I-80',
      lat: 39.3,
      lon: -120.3,
      imageUrl: `https://cams.example/${id}`,
    }));
    const answers = Object.entries(images).map(([id, answer]) => [`cams.example/${id}`, answer]);
    const server = await serverOn({ incidents: [], cameras, ...Object.fromEntries(answers) });
    const path = (...ids) => `/regions/standin/image-times?${ids.map((id) => `id=standin:${id}`).join('&')}`;
    return { ...server, path };
  }

  test('an image is asked for once, however many look at it, and the others not at all', async () => {
    const { read, path, standIn } = await serving({ a: modified(), b: modified() });
    const answers = [...(await Promise.all([read(path('a')), read(path('a', 'a'))])), await read(path('a'))];
    expect(answers).toEqual(Array(3).fill({ data: { 'standin:a': TAKEN } }));
    expect(standIn.requestsFor('cams.example/a')).toHaveLength(1);
    expect(standIn.requestsFor('cams.example/b')).toEqual([]);
  });

  test('whatever gives no believable time is null, and no redirect is followed', async () => {
    const images = {
      silent: {},
      garbled: { headers: { 'last-modified': 'yesterday' } },
      ahead: modified('2099-01-01T00:00:00Z'),
      gone: { ...modified(), status: 404 },
      moved: { status: 302, headers: { location: '/elsewhere' } },
    };
    const { read, path, standIn } = await serving(images);
    standIn.set('elsewhere', modified());
    const { data } = await read(path(...Object.keys(images), 'unlisted'));
    expect(Object.values(data)).toEqual(Array(6).fill(null));
    expect(standIn.requestsFor('cams.example/moved')).toHaveLength(1);
    expect(standIn.requestsFor('elsewhere')).toEqual([]);
  });

  test('a request names 1 to 40 cameras of a known region', async () => {
    const { call, path } = await serving({ a: modified() });
    expect((await call(path(...Array(40).keys()))).status).toBe(200);
    const tooMany = await call(path(...Array(41).keys()));
    expect([tooMany.status, (await tooMany.json()).error.message]).toEqual([
      400,
      'id: must be given at most 40 times',
    ]);
    expect((await call(path())).status).toBe(400);
    expect((await call('/regions/zz/image-times?id=a')).status).toBe(404);
  });
});
