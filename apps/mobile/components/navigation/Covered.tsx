import type { ReactNode } from 'react';

/** Phones already keep the focus out of a covered screen. */
export function Covered({ children }: { children: ReactNode }): ReactNode {
  return children;
}
