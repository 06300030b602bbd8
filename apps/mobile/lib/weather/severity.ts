/** The Winter Storm Severity Index's own legend, whose colors must match its map in either theme. */
export const IMPACTS = [
  { word: 'Winter weather area', fill: '#d2dfe7' },
  { word: 'Minor impacts', fill: '#faf5a3' },
  { word: 'Moderate impacts', fill: '#f7962f' },
  { word: 'Major impacts', fill: '#e61f26' },
  { word: 'Extreme impacts', fill: '#7853a1' },
] as const;
