import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { plainText, unshout } from './prose';

describe('plainText', () => {
  it.each([
    ['<b>Mon:</b><br/>7 AM &amp; later', 'Mon: 7 AM & later'],
    ['<h2>Detour</h2><ul><li>Take <a href="https://example.com">Elm St</a></li></ul>', 'Detour Take Elm St'],
    ['Loads < 10 ft  only,\n past the B&B', 'Loads < 10 ft only, past the B&B'],
    [
      'Expect delays. More project information is available at 970-555-0142 or a@example.com.',
      'Expect delays.',
    ],
    ['Road closed, call (970) 555-0142 for details. Use US 6.', 'Road closed. Use US 6.'],
    ['Closed at mile 120-135. Call 511.', 'Closed at mile 120-135. Call 511.'],
    [null, ''],
  ])('reads %j', (text, plain) => expect(plainText(text)).toBe(plain));

  it('survives thousands of unclosed tags', () => {
    expect(plainText(`Closed${'<b>'.repeat(5000)}`)).toMatch(/^Closed/);
  });

  it('lets no address or phone number through, whatever surrounds it', () => {
    const contact = fc.constantFrom('crew@example.com', '970-555-0142', '(970) 555-0142', '+1 970.555.0142');
    fc.assert(
      fc.property(fc.lorem({ mode: 'sentences' }), contact, fc.lorem(), (before, reach, after) => {
        expect(plainText(`${before} ${reach} ${after}`)).not.toMatch(/@|0142|\0| {2}/);
      }),
    );
  });
});

describe('unshout', () => {
  it.each([
    ["US-6 AT MCCOY'S 4TH ST NB", "US-6 at McCoy's 4th St NB"],
    ['Left as WRITTEN', 'Left as WRITTEN'],
  ])('reads %j', (name, calm) => expect(unshout(name)).toBe(calm));

  it('changes nothing but letter case', () => {
    fc.assert(fc.property(fc.string(), (name) => unshout(name).toUpperCase() === name.toUpperCase()));
  });
});
