export const SPACE = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = { sm: 6, md: 12, lg: 20, pill: 999 } as const;

/** The smallest side of anything that can be tapped. */
export const TARGET = 44;

/** The widest that a page of text grows on a large window. */
export const COLUMN = 720;
