import { type Reading, readingOf, toInstant } from '@roads/core';
import type { Answer, Poll } from '../provider';
import { xmlRows } from '../shared/xml';
import { withQuery } from './query';

const ROOT = 'WMS_Capabilities';

/** The time dimension's default, else the last of its list. */
async function latestFrame(answer: Answer): Promise<string> {
  const dimensions = await xmlRows(answer, { root: ROOT, row: 'Dimension' });
  const stated = toInstant(dimensions.find(({ name }) => name?.toLowerCase() === 'time')?.default);
  if (stated) return stated;
  const [layer] = await xmlRows(answer, { root: ROOT, row: 'Layer' });
  const last = toInstant(layer?.Dimension?.split(/[\s,]+/).findLast((value) => value.includes('T')));
  if (!last) throw new Error('the radar layer lists no frames');
  return last;
}

export async function readRadar(poll: Poll, url: string, regionId: string): Promise<Reading> {
  const capabilities = withQuery(url, { service: 'WMS', version: '1.3.0', request: 'GetCapabilities' });
  const frameAt = await poll.load(capabilities, latestFrame);
  // With the frame's time in the address, the picture matches its label and no cache serves an old one.
  const map = withQuery(url, {
    service: 'WMS',
    version: '1.1.1',
    request: 'GetMap',
    styles: '',
    format: 'image/png',
    transparent: 'true',
    srs: 'EPSG:3857',
    time: frameAt,
  });
  const tileUrl = `${map}&bbox={minX},{minY},{maxX},{maxY}&width={width}&height={height}`;
  return readingOf([{ kind: 'radar', value: { id: `${regionId}:radar`, frameAt, tileUrl, echoes: [] } }]);
}
