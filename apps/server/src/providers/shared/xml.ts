import { setImmediate } from 'node:timers/promises';
import { SaxesParser } from 'saxes';
import type { Answer } from '../provider';

/**
 * A row's attributes and its innermost elements, however deeply nested, by name. The texts of a name that
 * repeats are joined by newlines.
 */
export type XmlRow = Record<string, string | undefined>;

export interface XmlShape {
  /** The document's outermost element, which tells the feed from an error page. */
  root: string;
  row: string;
  encoding?: string;
}

/** A few milliseconds of parsing. */
const BYTES_A_TURN = 64 * 1024;

/** Reads the rows in turns, so that other requests are served meanwhile. Throws on a cut-off document. */
export async function xmlRows({ body }: Answer, shape: XmlShape): Promise<XmlRow[]> {
  const parser = new SaxesParser({ position: false });
  const rows: XmlRow[] = [];
  let row: Map<string, string> | null = null;
  let text: string | null = null;
  let sawRoot = false;

  parser.on('opentag', ({ name, attributes }) => {
    if (!sawRoot && name !== shape.root) throw new Error(`expected <${shape.root}> but got <${name}>`);
    sawRoot = true;
    if (name === shape.row) row = new Map(Object.entries(attributes));
    text = '';
  });
  for (const event of ['text', 'cdata'] as const) {
    parser.on(event, (more) => {
      if (text !== null) text += more;
    });
  }
  parser.on('closetag', ({ name }) => {
    if (row && name === shape.row) {
      rows.push(Object.fromEntries(row));
      row = null;
    } else if (row && text !== null) {
      row.set(name, row.has(name) ? `${row.get(name)}\n${text.trim()}` : text.trim());
    }
    text = null;
  });
  parser.on('error', ({ message }) => {
    // A control character typed into one note does no harm to the structure.
    if (!message.includes('disallowed character.'))
      throw new Error(`the XML is cut off or malformed: ${message}`);
  });

  const decoder = new TextDecoder(shape.encoding);
  for (let from = 0; from < body.length; from += BYTES_A_TURN) {
    parser.write(decoder.decode(body.subarray(from, from + BYTES_A_TURN), { stream: true }));
    await setImmediate();
  }
  parser.close();
  return rows;
}
