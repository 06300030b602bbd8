import type { ReactElement } from 'react';
import { Covered } from './Covered';

export function chromeLayout({ children }: { children: ReactElement }): ReactElement {
  return <Covered>{children}</Covered>;
}
