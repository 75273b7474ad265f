import type * as Twin from './recheckPlace';

// A list that is hidden just after a scroll reads its place as the top. The browser gives the place
// back with no event, and the list would be blank there.
export const recheckPlace: typeof Twin.recheckPlace = list => {
  const scroller = list?.getScrollableNode() as unknown as Element | undefined;
  if (scroller?.scrollTop) scroller.dispatchEvent(new Event('scroll'));
};
