export type Some<T> = [T, ...T[]];

/** Rows by key, in order of first appearance. Hermes has no `Map.groupBy`. */
export function collect<T, K>(rows: Iterable<T>, keyOf: (row: T) => K): Map<K, Some<T>> {
  const groups = new Map<K, Some<T>>();
  for (const row of rows) {
    const key = keyOf(row);
    if (!groups.get(key)?.push(row)) groups.set(key, [row]);
  }
  return groups;
}

/** A sorted copy, lowest first, that works out each row's rank once. Ties keep their order. */
export function ranked<T>(rows: readonly T[], rankOf: (row: T) => number): T[] {
  return rows
    .map((row) => ({ row, rank: rankOf(row) }))
    .sort((a, b) => Number(a.rank > b.rank) - Number(a.rank < b.rank))
    .map(({ row }) => row);
}

export function lowest<T>(rows: Some<T>, rankOf: (row: T) => number): T;
export function lowest<T>(rows: readonly T[], rankOf: (row: T) => number): T | undefined;
export function lowest<T>(rows: readonly T[], rankOf: (row: T) => number): T | undefined {
  let [best, bestRank] = [rows[0], Infinity];
  for (const row of rows) {
    const rank = rankOf(row);
    if (rank < bestRank) [best, bestRank] = [row, rank];
  }
  return best;
}
