import type { ComponentRef } from 'react';
import type { ScrollView, View } from 'react-native';
import { space } from '../shared/theme';

type Box = ComponentRef<typeof View>;
type Scroller = ComponentRef<typeof ScrollView>;

/** React Native gives a ScrollView's own element the methods that scroll it. */
function scrollerOf(box: Box): Scroller | undefined {
  for (let parent = box.parentElement; parent; parent = parent.parentElement) {
    if ('scrollTo' in parent) return parent as Scroller;
  }
}

/** Scrolls as little as is needed to show a view or, if it is too high for that, its top. */
export function bringIntoView(box: Box): void {
  const scroller = scrollerOf(box);
  if (!scroller) return;
  const { top, bottom } = box.getBoundingClientRect();
  const frame = scroller.getBoundingClientRect();
  const down = Math.max(0, bottom + space.m - frame.bottom);
  const by = Math.min(down, top - space.m - frame.top);
  if (by !== 0) scroller.scrollTo({ y: Math.max(0, scroller.scrollTop + by) });
}
