import { townsToName } from './base-map';
import { viewportOf } from './viewport';

const VIEW = viewportOf({ south: 37, west: -109, north: 41, east: -102 }, 390);
const DENVER = { name: 'Denver', point: [39.74, -104.98] };

describe('town names', () => {
  it('go to the larger of two towns that collide, and only to those in view', () => {
    const others = [
      { name: 'Omaha', point: [41.26, -95.94] },
      { name: 'Aurora', point: [39.73, -104.83] },
      { name: 'Durango', point: [37.28, -107.88] },
    ];
    expect(townsToName([DENVER, ...others], VIEW, []).map(({ name }) => name)).toEqual(['Denver', 'Durango']);
  });

  it('move out from under a pin', () => {
    const [{ point }] = townsToName([DENVER], VIEW, [DENVER.point]);
    expect(point).toEqual([expect.closeTo(39.4, 1), expect.closeTo(-104.98)]);
  });
});
