import type { WeatherAlert } from '@roads/core';
import escapeHtml from 'escape-html';
import { RADIUS, SPACE } from '@/constants/layout';
import { TYPE } from '@/constants/type';
import type { Theme } from '@/lib/theme';

export interface Passage {
  heading: string | null;
  text: string;
  /** Its columns are lined up with spaces, so it needs a fixed-width face and no wrapping. */
  isTable: boolean;
}

/** "* WHAT...Heavy snow." */
const BULLET = /^\* ([A-Z][A-Z /]{1,40})\.{3}(?=.*\S)/s;

function passageOf(paragraph: string): Passage {
  const [lead = '', heading = null] = BULLET.exec(paragraph) ?? [];
  const text = paragraph.slice(lead.length).replace(/^\n+/, '');
  return { heading, text, isTable: text.includes('\n') && /\S {3,}\S/.test(text) };
}

/** All that an alert says, under the forecaster's own headings. */
export function passagesOf({ event, headline, areaDesc, text }: WeatherAlert): Passage[] {
  const paragraphs = text.split(/\n\s*\n/).filter((paragraph) => paragraph.trim() !== '');
  return [
    ...(headline === event ? [] : [{ heading: null, text: headline, isTable: false }]),
    ...paragraphs.map(passageOf),
    { heading: 'Areas', text: areaDesc, isTable: false },
  ].filter((passage) => passage.text !== '');
}

/** A page that can run and load nothing, whatever the alert says. */
export function bulletinPage(passages: Passage[], { colors }: Theme, fontScale: number): string {
  const body = passages.map(({ heading, text, isTable }) => {
    const tag = isTable ? 'pre' : 'p';
    return `${heading ? `<h2>${escapeHtml(heading)}</h2>` : ''}<${tag}>${escapeHtml(text)}</${tag}>`;
  });
  const size = (variant: keyof typeof TYPE): string => `${TYPE[variant].fontSize * fontScale}px`;
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<meta name="viewport" content="width=device-width, initial-scale=1">
<style>
body { margin: 0 ${SPACE.lg}px ${SPACE.xxl}px; background: ${colors.page}; color: ${colors.text}; font: ${size('body')}/1.4 system-ui, sans-serif; }
main { padding: ${SPACE.lg}px ${SPACE.lg}px 1px; border-radius: ${RADIUS.md}px; background: ${colors.card}; }
h2 { margin: 0 0 ${SPACE.xs}px; color: ${colors.muted}; font-size: ${size('overline')}; text-transform: uppercase; }
p, pre { margin: 0 0 ${SPACE.lg}px; }
p { white-space: pre-line; overflow-wrap: anywhere; }
pre { overflow-x: auto; font-size: ${size('caption')}; }
</style>
<main>${body.join('')}</main>
</html>`;
}
