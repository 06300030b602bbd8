import { distanceKm, type LatLon } from '@roads/core';
import { simplifyLine } from '../shared/lines';

/** A longer step may be the seam between two pieces. If it is only a straight road, it is joined up again. */
const SEAM_KM = 3;
/** More than this is a coarse line, not a line in pieces. */
const MOST_PIECES = 40;

function splitAtSeams(line: LatLon[]): LatLon[][] {
  const pieces: LatLon[][] = [];
  for (const point of line) {
    const last = pieces.at(-1)?.at(-1);
    if (last && distanceKm(last, point) <= SEAM_KM) pieces.at(-1)?.push(point);
    else pieces.push([point]);
  }
  return pieces;
}

const reversed = (line: LatLon[]): LatLon[] => [...line].reverse();

function gapKm(before: LatLon[], after: LatLon[]): number {
  const [end, start] = [before.at(-1), after[0]];
  return end && start ? distanceKm(end, start) : Infinity;
}

/**
 * One line from a road's pieces, which come in any order and run either way: as a list in version 3, and
 * run together in one line before it. Each is joined where it lies nearest, so no line cuts across country.
 */
export function joinPieces(lines: LatLon[][]): LatLon[] {
  const pieces = lines.flatMap(splitAtSeams).map(simplifyLine);
  if (pieces.length > MOST_PIECES) return lines.flatMap(simplifyLine);
  let line = pieces.shift() ?? [];
  while (pieces.length > 0) {
    const joins = pieces.flatMap((piece, index) =>
      [piece, reversed(piece)].flatMap((way) => [
        { index, parts: [line, way], gap: gapKm(line, way) },
        { index, parts: [way, line], gap: gapKm(way, line) },
      ]),
    );
    const { index, parts } = joins.reduce((best, join) => (join.gap < best.gap ? join : best));
    line = parts.flat();
    pieces.splice(index, 1);
  }
  return line;
}
