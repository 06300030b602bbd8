/** Well under either engine's limit on parameters, for rows of up to 20 columns. */
const ROWS_PER_STATEMENT = 500;

export function* batches<T>(rows: readonly T[]): Generator<T[]> {
  for (let from = 0; from < rows.length; from += ROWS_PER_STATEMENT)
    yield rows.slice(from, from + ROWS_PER_STATEMENT);
}
