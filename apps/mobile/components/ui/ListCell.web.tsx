import { type ReactElement, type Ref, useImperativeHandle, useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

const places = new WeakMap<Element, number>();
const waiting = new WeakSet<Element>();

/** An element that moves loses the focus and any click under way, so the others move around that one. */
function putInOrder(list: Element): void {
  waiting.delete(list);
  const cells = [...list.children].sort((a, b) => (places.get(a) ?? 0) - (places.get(b) ?? 0));
  const held =
    cells.find((cell) => cell.contains(document.activeElement)) ??
    cells.find((cell) => cell.matches(':active')) ??
    cells[cells.length >> 1];
  if (!held) return;
  const at = cells.indexOf(held);
  cells.slice(at).reduce((previous, cell) => {
    if (previous.nextElementSibling !== cell) previous.after(cell);
    return cell;
  });
  cells.slice(0, at + 1).reduceRight((next, cell) => {
    if (next.previousElementSibling !== cell) next.before(cell);
    return cell;
  });
}

/** Tab and screen readers follow the document's order, which recycling shuffles. This cell restores it. */
export function ListCell({
  index,
  ref,
  ...rest
}: ViewProps & { index: number; ref: Ref<View | null> }): ReactElement {
  const view = useRef<View>(null);
  useImperativeHandle<View | null, View | null>(ref, () => view.current, []);
  useLayoutEffect(() => {
    const cell = view.current as unknown as Element;
    const list = cell.parentElement;
    places.set(cell, index);
    if (!list || waiting.has(list)) return;
    waiting.add(list);
    requestAnimationFrame(() => putInOrder(list));
  }, [index]);
  return <View ref={view} {...rest} />;
}
