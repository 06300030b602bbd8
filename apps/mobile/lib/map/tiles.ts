import { TILE } from './viewport';

/** Half the width of the world in Web Mercator's metres. */
const HALF_WORLD = 20_037_508.342789244;

export function isWms(template: string): boolean {
  return template.includes('{minX}');
}

/** A tile's address, from an XYZ or a WMS template as react-native-maps reads them. */
export function tileAddress(template: string, { x, y, z }: { x: number; y: number; z: number }): string {
  const side = (2 * HALF_WORLD) / 2 ** z;
  const [minX, maxY] = [x * side - HALF_WORLD, HALF_WORLD - y * side];
  const values = { x, y, z, minX, maxX: minX + side, minY: maxY - side, maxY, width: TILE, height: TILE };
  return Object.entries(values).reduce(
    (url, [name, value]) => url.replaceAll(`{${name}}`, String(value)),
    template,
  );
}
