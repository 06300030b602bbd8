/** One line, with single spaces and no control characters. */
export function tidy(text: string | null | undefined): string {
  return (text ?? '').replace(/[\s\p{Cc}]+/gu, ' ').trim();
}

/** Whether two texts differ only in letter case and spacing. */
export function sameWords(a: string | null, b: string | null): boolean {
  return a === b || tidy(a).toLowerCase() === tidy(b).toLowerCase();
}

export function capitalise(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function asSentence(text: string): string {
  return text === '' || /[.!?…]$/.test(text) ? text : `${text}.`;
}

/** The bytes a character takes inside a JSON string, which is how a push carries it. */
function bytesOf(character: string): number {
  const code = character.codePointAt(0) ?? 0;
  if (code < 0x20 || (code >= 0xd800 && code <= 0xdfff)) return 6;
  if (code < 0x80) return character === '"' || character === '\\' ? 2 : 1;
  return code < 0x800 ? 2 : code < 0x10000 ? 3 : 4;
}

const ELLIPSIS_BYTES = 3;

/** At most `limit` bytes, cut between characters and marked with an ellipsis. */
export function clip(text: string, limit: number): string {
  let bytes = 0;
  let fits = 0;
  for (const character of text) {
    bytes += bytesOf(character);
    if (bytes > limit) return `${text.slice(0, fits).trimEnd()}…`;
    if (bytes <= limit - ELLIPSIS_BYTES) fits += character.length;
  }
  return text;
}
