import type { Theme } from './theme';

/** Matches what the browser draws for us: scroll bars, pickers, its own toolbar and the focus ring. */
export function applyToSystem({ scheme, colors }: Theme): void {
  document.documentElement.style.colorScheme = scheme;
  document.body.style.backgroundColor = colors.page;
  document.querySelector('meta[name="theme-color"]')?.setAttribute('content', colors.bar);

  const id = 'focus-ring';
  const sheet = document.getElementById(id) ?? document.head.appendChild(document.createElement('style'));
  sheet.id = id;
  // Drawn inside the target, where a card's rounded corners can't clip it; two rings show on any fill.
  sheet.textContent = `:focus-visible, label:has(:focus-visible) > div {
    outline: 2px solid ${colors.text}; outline-offset: -2px; box-shadow: inset 0 0 0 4px ${colors.page};
  }`;
}
