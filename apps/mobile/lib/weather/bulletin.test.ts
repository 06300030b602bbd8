import fc from 'fast-check';
import { buildTheme } from '@/lib/theme';
import { bulletinPage, passagesOf } from './bulletin';
import { alertRow, HOSTILE } from './testing/rows';

const pageOf = (alert) => bulletinPage(passagesOf(alert), buildTheme('dark', 'amber'), 1);

it("turns the forecaster's bullets into headings, and keeps a table's columns", () => {
  const table = 'Pass      Snow\nDonner    24';
  const text = `* WHAT...Snow.\n\n* ADDITIONAL DETAILS...\n- Gusty.\n\n${table}\n\n* WHEN...`;
  expect(passagesOf(alertRow('Blizzard Warning', { headline: 'Blizzard Warning', text }))).toEqual([
    { heading: 'WHAT', text: 'Snow.', isTable: false },
    { heading: 'ADDITIONAL DETAILS', text: '- Gusty.', isTable: false },
    { heading: null, text: table, isTable: true },
    { heading: null, text: '* WHEN...', isTable: false },
    { heading: 'Areas', text: 'Donner Summit', isTable: false },
  ]);
});

it('lets no text of an alert become markup', () => {
  const piece = fc.oneof(
    fc.string(),
    fc.constantFrom(HOSTILE, '</main>', '\n\n', '\n', '* WHAT...', 'a    b', '<!--'),
  );
  const words = fc.array(piece).map((pieces) => pieces.join(''));
  fc.assert(
    fc.property(words, words, words, (headline, areaDesc, text) => {
      const body = pageOf(alertRow('Blizzard Warning', { headline, areaDesc, text })).split('<main>')[1];
      expect(body.replace(/<\/?(?:h2|p|pre)>/g, '')).toMatch(/^[^<>]*<\/main>\n<\/html>$/);
    }),
  );
});
