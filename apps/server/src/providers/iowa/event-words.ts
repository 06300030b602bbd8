import { asSentence, capitalise, tidy } from '@roads/core';
import { plainText } from '../shared/prose';

export interface EventTexts {
  phrase: string;
  cause: string;
  Restrict_: string;
  msg0: string;
  msg1: string;
  Desc0: string;
  Desc1: string;
}

/** After "Web Text:" the note is given twice, and the second can be cut short. */
function saidOnce(text: string): string {
  const note = text.replace(/^web text: ?/i, '');
  if (note === text) return note;
  for (let at = note.indexOf(' ', (note.length - 1) >> 1); at !== -1; at = note.indexOf(' ', at + 1)) {
    if (note.startsWith(note.slice(at + 1))) return note.slice(0, at);
  }
  return note;
}

const OFFICE = /\(?\d{3}\)?[- ]\d{3}-\d{4}|\bRCE\b/;
const COUNTIES = /^[A-Z][\w' ,.&/]* Count(?:y|ies)$/;

/** The note is an office with its phone, the county, and any remarks, set apart by dashes or lines. */
function readNote({ Desc0, Desc1 }: EventTexts): { county: string; remarks: string[] } {
  const note = saidOnce(tidy((Desc0 + Desc1).replace(/\s*[\r\n]\s*/g, ' - ').replace(/\*/g, '')));
  const parts = note.split(/(?:^| )-(?: |$)/).map(tidy);
  const county = parts.find((part) => COUNTIES.test(part)) ?? '';
  const isOffice = (part: string, index: number): boolean =>
    index === 0 && OFFICE.test(part) && parts[1] === county;
  return { county, remarks: parts.filter((part, index) => part !== county && !isOffice(part, index)) };
}

const CM_PER_INCH = 2.54;
/** No limit is this many feet, so the figure is in centimeters. */
const NOT_FEET = 150;

function inFeet(centimeters: number): string {
  const inches = Math.round(centimeters / CM_PER_INCH);
  return `${Math.floor(inches / 12)} ft${inches % 12 ? ` ${inches % 12} in` : ''}`;
}

/** Every limit is announced as a weight limit, and sizes are centimeters labelled as feet. */
function limitWords(text: string): string {
  const limits = tidy(text.replace(/there is a weight limit in effect\./i, '')) || tidy(text);
  return limits
    .replace(/(?<=limit )(\d+) ft/gi, (all, size: string) =>
      Number(size) > NOT_FEET ? inFeet(Number(size)) : all,
    )
    .replace(/\d+(?= lbs)/g, (pounds) => Number(pounds).toLocaleString('en-US'));
}

/** What the message says beyond the other fields. Twin rows space it differently, but agree on this. */
function restOfMessage(texts: EventTexts): string {
  const message = tidy(texts.msg0 + texts.msg1).replace(/working hours are .{0,24}[AP]M\.?/i, ' ');
  const rest = [texts.Restrict_, texts.cause, texts.phrase].reduce(
    (text, part) => text.replace(tidy(part), ' '),
    message,
  );
  return rest.replace(/^[\s.]+/, '');
}

export function eventWords(texts: EventTexts): { location: string; description: string } {
  const { county, remarks } = readNote(texts);
  const limits = limitWords(texts.Restrict_);
  const what = limits && /limit$/i.test(texts.phrase.trim()) ? '' : texts.phrase.toLowerCase();
  const parts = [`${what} ${texts.cause}`, limits, restOfMessage(texts), ...remarks];
  return {
    location: county && `in ${county}`,
    description: parts
      .map(plainText)
      .filter(Boolean)
      .map((part) => asSentence(capitalise(part)))
      .join(' '),
  };
}
