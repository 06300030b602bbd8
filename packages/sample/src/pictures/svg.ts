/** The word is drawn as strokes, since not every phone's image decoder sets text. */
const SAMPLE_LETTERS =
  'M7 0H0v5h7v5H0M11 10V0h7v10M11 6h7M22 10V0l4 6 4-6v10M34 10V0h7v6h-7M45 0v10h7M63 0h-7v10h7M56 5h6';

/** A 320 by 240 picture, marked SAMPLE, as a data URI. Base64 is the form that Android reads. */
export function samplePicture(shapes: string[]): string {
  const svg = [
    '<svg xmlns="http://www.w3.org/2000/svg" width="640" height="480" viewBox="0 0 320 240">',
    ...shapes,
    '<rect x="226" y="10" width="84" height="22" rx="4" fill-opacity=".7"/>',
    `<path transform="translate(236.5 16)" d="${SAMPLE_LETTERS}" fill="none" stroke="#fff" stroke-width="1.8" stroke-linejoin="round" stroke-linecap="round"/>`,
    '</svg>',
  ];
  return `data:image/svg+xml;base64,${btoa(svg.join(''))}`;
}

export function shape(path: string, fill: string, opacity = 1): string {
  return `<path d="${path}" fill="${fill}"${opacity < 1 ? ` opacity="${opacity}"` : ''}/>`;
}

export function line(path: string, stroke: string, width: number, dashes = 'none'): string {
  return `<path d="${path}" fill="none" stroke="${stroke}" stroke-width="${width}" stroke-linecap="round" stroke-dasharray="${dashes}"/>`;
}
