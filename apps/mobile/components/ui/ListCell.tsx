import type { ComponentType } from 'react';

/** Phones read a list by where its rows are drawn, so the list's own cell serves. */
export const ListCell: ComponentType | undefined = undefined;
