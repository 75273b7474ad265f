import { execFileSync } from 'node:child_process';
import { buildSync } from 'esbuild';

/** Clock changes at midnight, by half an hour, and offsets at both extremes. */
export const ZONES = [
  'America/Santiago',
  'America/New_York',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];

export const dayIn = (timeZone, instant) =>
  new Date(instant).toLocaleDateString('en-CA', { timeZone });

/** Hermes takes only the zones in the system's list of names. Gives the function that undoes this. */
export function knowOnlyZones(...names) {
  const { DateTimeFormat } = Intl;
  const { toLocaleTimeString } = Date.prototype;
  function checked(options) {
    if (options?.timeZone && !names.includes(options.timeZone))
      throw new RangeError('Invalid timezone name!');
    return options;
  }
  const spies = [
    jest
      .spyOn(Intl, 'DateTimeFormat')
      .mockImplementation((locale, options) => new DateTimeFormat(locale, checked(options))),
    jest.spyOn(Date.prototype, 'toLocaleTimeString').mockImplementation(function (locale, options) {
      return toLocaleTimeString.call(this, locale, checked(options));
    }),
  ];
  return () => spies.forEach(spy => spy.mockRestore());
}

/**
 * Maps inputs through `expression` in a process that really is in the zone, since a Jest test
 * cannot change its own. The expression is a function, and can use the exports of `modules`.
 */
export function mapInZone(zone, modules, expression, inputs) {
  const contents = `
    Object.assign(globalThis, ${modules.map(path => `require('./src/${path}')`).join()});
    const inputs = JSON.parse(require('node:fs').readFileSync(0));
    console.log(JSON.stringify(inputs.map(${expression})));`;
  const [{ text }] = buildSync({
    stdin: { contents, resolveDir: process.cwd() },
    bundle: true,
    platform: 'node',
    resolveExtensions: ['.web.ts', '.ts', '.js'],
    packages: 'external',
    write: false,
  }).outputFiles;
  const options = { input: JSON.stringify(inputs), env: { ...process.env, TZ: zone } };
  return JSON.parse(execFileSync(process.execPath, ['-e', text], options));
}
