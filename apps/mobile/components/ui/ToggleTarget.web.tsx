import type { ReactElement } from 'react';
import type { ToggleTargetProps } from './ToggleTarget';

/** A real label names the input inside it, and leaves clicks and the space bar to the browser. */
export function ToggleTarget({ disabled, children }: ToggleTargetProps): ReactElement {
  return <label style={disabled ? { opacity: 0.45 } : { cursor: 'pointer' }}>{children}</label>;
}
