import { capitalise, tidy } from '@roads/core';
import { compile } from 'html-to-text';

/** A lone "<" or "&", as in "< 10 ft" or "B&B", is not markup. */
const MARKUP = /<\/?[a-z][^<>]*>|&(?:[a-z]+|#x?[\da-f]+);/i;

/** Far beyond any real report. The parser's time grows with the square of the unclosed tags. */
const LONGEST_MARKUP = 20_000;

const fromHtml = compile({
  wordwrap: false,
  // Unclosed tags nest, and enough of them would overflow the stack.
  limits: { maxDepth: 100 },
  selectors: [
    { selector: 'a', options: { ignoreHref: true } },
    { selector: 'img', format: 'skip' },
    ...['h1', 'h2', 'h3', 'h4', 'h5', 'h6', 'hr', 'ul', 'ol', 'li', 'tr', 'td', 'th', 'blockquote'].map(
      (selector) => ({ selector, format: 'block' }),
    ),
  ],
});

const EMAIL = /[\w.+-]{1,64}@[\w-]{1,63}(?:\.[a-z]{2,63}){1,4}/;
const PHONE =
  /(?<![\w/=.-])(?:\+?1[ .-]?)?(?:\([2-9]\d\d\) ?|[2-9]\d\d[ ./-])\d{3}[ .-]\d{4}(?!\d)(?:,? ?(?:x|ext\.?) ?\d{1,5})?/;
const CONTACT = new RegExp(`${EMAIL.source}|${PHONE.source}`, 'gi');

/** Stands where a contact was. `tidy` has removed any that the text held. */
const GAP = '\0';
const ASKING = '(?:for )?(?:(?:more|further|additional) )?(?:project )?(?:info|questions|details|inquir)';
const REACHING = '(?:project )?(?:contact|call\\b|phone|e-?mail|hotline)';
const INVITATION = new RegExp(
  `\\b(?:${ASKING}|if you have|(?:please )?${REACHING})[^${GAP}]{0,120}${GAP}(?:[^${GAP}]{0,40}${GAP})*` +
    `(?: (?:for|with|to|if) [^${GAP}]{0,80}$)?`,
  'gi',
);
const LEFT_OVER = new RegExp(`(?:\\b(?:at|or|on) )?\\(?${GAP}\\)?`, 'gi');

/** "Road closed. For details call Pat at 555…" keeps the first sentence and nothing of the second. */
function withoutContacts(text: string): string {
  const marked = text.replace(CONTACT, GAP);
  if (!marked.includes(GAP)) return text;
  const sentences = marked.split(/(?<=[.!?]) /).map((sentence) => {
    if (!sentence.includes(GAP)) return sentence;
    const rest = tidy(
      sentence
        .replace(INVITATION, '')
        .replace(LEFT_OVER, '')
        .replace(/\( ?\)/g, ''),
    );
    return /\p{L}/u.test(rest) ? `${rest.replace(/[ ,;:.-]{1,9}$/, '').replace(/ ,/g, ',')}.` : '';
  });
  return tidy(sentences.join(' '));
}

/** An agency's text as one line, without markup, bullets, e-mail addresses or phone numbers. */
export function plainText(text: string | null | undefined): string {
  const line = tidy(text && MARKUP.test(text) ? fromHtml(text.slice(0, LONGEST_MARKUP)) : text);
  return withoutContacts(tidy(line.replace(/[•·▪●\uf0b7]/g, ' ')));
}

const KEEPS_CAPITALS =
  /^(?:[NSEW]B?|[NS][EW]|I|US|SR|SH|CR|BC|CA|CO|IA|ID|AZ|NV|NY|UT|WA|MP|MM|HOV|RR|CHP|[A-Z]{0,2}DOT|II|III)$/;
const STAYS_SMALL = /^(?:A[ST]|AND|OF|OR|TO|THE|ON|IN|NEAR|FROM|BETWEEN)$/;

/** "US-6 AT LOVELAND PASS" as "US-6 at Loveland Pass". Text with any small letter is left as written. */
export function unshout(name: string): string {
  if (/\p{Ll}/u.test(name)) return name;
  return name.replace(/[\p{L}\d]+(?:['’]S\b)?/gu, (word, at: number) => {
    if (KEEPS_CAPITALS.test(word)) return word;
    if (/^\d+(?:ST|ND|RD|TH)$/.test(word) || (at > 0 && STAYS_SMALL.test(word))) return word.toLowerCase();
    if (/\d/.test(word)) return word;
    return capitalise(word.toLowerCase()).replace(
      /^Mc(.)(?=..)/,
      (_, next: string) => `Mc${next.toUpperCase()}`,
    );
  });
}
