const STEPS = 4;

/** Real touches in Chromium, of which Playwright has only the tap. */
export async function fingersOn(page) {
  const session = await page.context().newCDPSession(page);
  const touch = (type, places) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: places.map(([x, y], id) => ({ x, y, id })),
    });

  return {
    async tap(place) {
      await touch('touchStart', [place]);
      await touch('touchEnd', []);
    },
    /** Each finger goes from one place to another. They come down one after the other. */
    async drag(...fingers) {
      const placesAt = share =>
        fingers.map(([from, to]) => from.map((start, axis) => start + (to[axis] - start) * share));
      for (const at of fingers.keys()) await touch('touchStart', placesAt(0).slice(0, at + 1));
      for (let step = 1; step <= STEPS; step++) await touch('touchMove', placesAt(step / STEPS));
      await touch('touchEnd', []);
    },
  };
}
