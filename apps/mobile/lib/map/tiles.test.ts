import { isWms, tileAddress } from './tiles';

describe('a tile address', () => {
  it('fills in an XYZ template', () => {
    const template = 'https://tiles.example/{z}/{x}/{y}.png';
    expect(tileAddress(template, { x: 5, y: 12, z: 6 })).toBe('https://tiles.example/6/5/12.png');
    expect(isWms(template)).toBe(false);
  });

  it("gives WMS the tile's box in metres: here the northwest quarter of the world", () => {
    const template = '{minX},{minY},{maxX},{maxY},{width},{height}';
    const numbers = tileAddress(template, { x: 0, y: 0, z: 1 }).split(',').map(Number);
    expect(numbers.map(Math.round)).toEqual([-20_037_508, 0, 0, 20_037_508, 256, 256]);
    expect(isWms(template)).toBe(true);
  });
});
