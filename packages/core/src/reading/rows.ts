import { z } from 'zod';
import { eventIdSchema } from '../schemas/device';
import type { Report } from './reports';

/** What one successful fetch of a source held. A failed fetch throws, and has no reading. */
export interface Reading {
  /** Rows as the provider sent them, before any were skipped or merged. */
  rowCount: number;
  reports: Report[];
  /** Rows that could not be read. One that has an id counts as present and unchanged. */
  broken: { id: string | null; why: string }[];
  /** How many rows were left out on purpose, by reason. */
  skipped: Record<string, number>;
  /** Ids that the provider says are over, where it can't tell whether they ever began. Only known ones end. */
  cleared?: string[];
}

export interface Skip {
  skip: string;
}

export interface RowReader<Row> {
  /** The record id that a broken row would have had. It may throw, or give null, when even that is lost. */
  idOf: (row: Row) => string | null;
  /** Throws on a broken row. */
  read: (row: Row) => Report | Report[] | Skip;
}

/** One line that names the field and the fault. */
export function explain(error: unknown): string {
  if (!(error instanceof z.ZodError)) return error instanceof Error ? error.message : String(error);
  return error.issues
    .slice(0, 3)
    .map(({ path, message }) => (path.length > 0 ? `${path.join('.')}: ${message}` : message))
    .join('; ');
}

function idOrNull<Row>(row: Row, { idOf }: RowReader<Row>): string | null {
  try {
    return idOf(row);
  } catch {
    return null;
  }
}

/** An id has to be stored, indexed and sent back by a phone. */
function withUsableIds(report: Report): Report {
  const { value } = report;
  const ids = 'jobId' in value ? [value.id, value.jobId ?? value.id] : [value.id];
  if (ids.every((id) => eventIdSchema.safeParse(id).success)) return report;
  throw new Error('id: must be printable text of at most 300 characters');
}

/** Reads each row alone, so that a broken one never blocks the others. */
export function readRows<Row>(rows: readonly Row[], reader: RowReader<Row>): Reading {
  const reading: Reading = { rowCount: rows.length, reports: [], broken: [], skipped: {} };
  for (const row of rows) {
    try {
      const result = reader.read(row);
      if ('skip' in result) reading.skipped[result.skip] = (reading.skipped[result.skip] ?? 0) + 1;
      else reading.reports.push(...[result].flat().map(withUsableIds));
    } catch (error) {
      reading.broken.push({ id: idOrNull(row, reader), why: explain(error) });
    }
  }
  return reading;
}

/** A reading of reports that are already in our shapes. */
export function readingOf(reports: Report[]): Reading {
  return { rowCount: reports.length, reports, broken: [], skipped: {} };
}

/** The pages or files of one source as one reading. */
export function joinReadings(parts: Reading[]): Reading {
  const skipped: Reading['skipped'] = {};
  for (const [why, count] of parts.flatMap((part) => Object.entries(part.skipped))) {
    skipped[why] = (skipped[why] ?? 0) + count;
  }
  return {
    rowCount: parts.reduce((sum, { rowCount }) => sum + rowCount, 0),
    reports: parts.flatMap(({ reports }) => reports),
    broken: parts.flatMap(({ broken }) => broken),
    skipped,
    cleared: parts.flatMap(({ cleared = [] }) => cleared),
  };
}
