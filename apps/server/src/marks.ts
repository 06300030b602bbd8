/** A feed's version or an install's cursor: a count, with the epoch of the store that counted it. */
export function markOf(epoch: string, count: number): string {
  return `${epoch}-${count}`;
}

/** The count in a mark; null when there is none, or it is from another store. */
export function readMark(epoch: string, mark: string | undefined): number | null {
  const [, from, count] = /^(\w+)-(\d{1,15})$/.exec(mark ?? '') ?? [];
  return from === epoch ? Number(count) : null;
}
