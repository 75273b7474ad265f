// Playwright's clock replaces Date with a class that cannot be extended, which breaks the UTC dates
// that the app computes with. This one only shifts the present, and keeps running.

/** Runs in the page. Init scripts run in no set order, so the latest setting wins by its number. */
function shiftClock({ setting, offset, skipped }) {
  globalThis.testClock ??= (() => {
    const { Date, setTimeout, clearTimeout } = globalThis;
    const clock = { setting: -1, offset: 0 };
    const now = () => Date.now() + clock.offset;

    globalThis.Date = new Proxy(Date, {
      construct: (_, args, subclass) =>
        Reflect.construct(Date, args.length ? args : [now()], subclass),
      apply: () => new Date(now()).toString(),
      get: (_, key) => (key === 'now' ? now : Date[key]),
    });

    const timers = new Map();
    globalThis.setTimeout = (callback, delay = 0, ...args) => {
      const run = () => {
        timers.delete(id);
        callback(...args);
      };
      const id = setTimeout(run, delay);
      timers.set(id, { run, handle: id, due: performance.now() + delay });
      return id;
    };
    globalThis.clearTimeout = id => {
      clearTimeout(timers.get(id)?.handle ?? id);
      timers.delete(id);
    };
    clock.skip = ms => {
      for (const timer of [...timers.values()].sort((a, b) => a.due - b.due)) {
        clearTimeout(timer.handle);
        timer.due -= ms;
        timer.handle = setTimeout(timer.run, Math.max(timer.due - performance.now(), 0));
      }
    };
    return clock;
  })();

  if (setting > globalThis.testClock.setting) {
    Object.assign(globalThis.testClock, { setting, offset });
    if (skipped) globalThis.testClock.skip(skipped);
  }
}

const clocks = new WeakMap();

async function shift(page, toOffset, skipped) {
  const context = page.context();
  const { setting, offset } = clocks.get(context) ?? { setting: 0, offset: 0 };
  const next = { setting: setting + 1, offset: toOffset(offset) };
  clocks.set(context, next);
  await context.addInitScript(shiftClock, next);
  await Promise.all(context.pages().map(open => open.evaluate(shiftClock, { ...next, skipped })));
}

/** Sets the time of the page's whole profile, as in the device's settings: no timer fires. */
export const setClock = (page, time) => shift(page, () => new Date(time) - Date.now());

/** Lets `ms` pass at once. Each `setTimeout` that falls due in it fires. */
export const advanceClock = (page, ms) => shift(page, offset => offset + ms, ms);
