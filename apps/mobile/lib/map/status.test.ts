import { LAYER_NAMES } from './layers';
import { mapStatus } from './status';

const LIVE = {
  status: 'ready',
  standing: 'live',
  asOf: '08:00',
  complete: true,
  partial: false,
  missing: [],
};
const statusWith = (changes, shown = LAYER_NAMES) =>
  mapStatus(Object.fromEntries(LAYER_NAMES.map((layer) => [layer, { ...LIVE, ...changes[layer] }])), shown);

describe("the map's status", () => {
  it('is as old as its oldest road feed, whatever the age of the camera list', () => {
    const feeds = { conditions: { asOf: '07:58' }, cameras: { asOf: '07:10' } };
    expect(statusWith(feeds)).toMatchObject({ asOf: '07:58', standing: 'live' });
    expect(statusWith(feeds, ['cameras']).asOf).toBe('07:10');
  });

  it('takes the trouble of any layer on show, with the age of that layer', () => {
    const feeds = { cameras: { asOf: '05:00', standing: 'failing', missing: ['District 3 cameras'] } };
    expect(statusWith(feeds)).toMatchObject({
      asOf: '05:00',
      standing: 'failing',
      missing: ['District 3 cameras'],
    });
    expect(statusWith(feeds, ['incidents'])).toMatchObject({ standing: 'live', missing: [] });
  });

  it('names the layers that have nothing to draw', () => {
    const status = statusWith({ incidents: { status: 'unavailable' }, plows: { status: 'loading' } });
    expect(status).toMatchObject({ unavailable: ['incidents'], loading: ['plows'] });
  });
});
