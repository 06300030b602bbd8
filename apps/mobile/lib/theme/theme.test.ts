import { ACCENTS, HUES } from '@/constants/palette';
import { buildTheme } from './theme';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(a, b) {
  const [dark, light] = [luminance(a), luminance(b)].sort((x, y) => x - y);
  return (light + 0.05) / (dark + 0.05);
}

test.each(['dark', 'light'])(
  'in the %s theme every ink has a contrast of 4.5 wherever it is used',
  (scheme) => {
    const fills = ['accent', ...Object.keys(HUES)];
    const pairs = [
      ...['text', 'muted', ...fills].flatMap((ink) =>
        ['page', 'bar', 'card', 'raised'].map((ground) => [ink, ground]),
      ),
      ...fills.map((fill) => ['onFill', fill]),
    ];
    for (const accent of Object.keys(ACCENTS)) {
      const { colors } = buildTheme(scheme, accent);
      expect(pairs.filter(([ink, ground]) => contrast(colors[ink], colors[ground]) < 4.5)).toEqual([]);
    }
  },
);
