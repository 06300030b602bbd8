import { useIsFocused } from 'expo-router';
import { createContext, type ReactNode, use, useLayoutEffect, useRef } from 'react';

const ParentFocused = createContext(true);

/**
 * A screen beneath another stays laid out, so this takes it out of the keyboard's reach, and hands the
 * focus back to where it was on return.
 */
export function Covered({ children }: { children: ReactNode }): ReactNode {
  const own = useIsFocused();
  // Under a covered parent, the parent does the marking: a mark made from here would outlive the cover.
  const focused = !use(ParentFocused) || own;
  const box = useRef<HTMLDivElement>(null);

  useLayoutEffect(() => {
    // The navigator marks the whole covered screen, header included.
    const screen = focused ? null : box.current?.closest<HTMLElement>('[aria-hidden="true"]');
    if (!screen || screen.inert) return;
    const held = screen.contains(document.activeElement) ? document.activeElement : null;
    screen.inert = true;
    return () => {
      screen.inert = false;
      // React restores its own idea of the focus at the end of this commit.
      if (held instanceof HTMLElement) queueMicrotask(() => held.focus({ preventScroll: true }));
    };
  }, [focused]);

  return (
    <div ref={box} style={{ display: 'contents' }}>
      <ParentFocused value={own}>{children}</ParentFocused>
    </div>
  );
}
