import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { chromium } from '@playwright/test';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const MAC_CHROME = '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome';

/** $CHROMIUM, else one on the PATH, else Chrome on a Mac, else Playwright's own. */
export function findChromium() {
  const folders = process.env.PATH.split(delimiter);
  const onPath = NAMES.flatMap(name => folders.map(folder => join(folder, name)));
  return (
    process.env.CHROMIUM ?? [...onPath, MAC_CHROME, chromium.executablePath()].find(existsSync)
  );
}

const UNWANTED_FEATURES = [
  // Each window would load two pages for its address bar, in nearly a second of a core.
  ...['WebUIOmniboxPopup', 'WebUIOmniboxAimPopup'],
  // From Playwright's own list, which this one replaces.
  ...['AvoidUnnecessaryBeforeUnloadCheckSync', 'DestroyProfileOnBrowserClose', 'PaintHolding'],
  ...['ThirdPartyStoragePartitioning', 'HttpsUpgrades', 'MediaRouter', 'OptimizationHints'],
  ...['NetworkTimeServiceQuerying', 'PreconnectToSearch', 'AimEnabled', 'LensOverlay'],
];

export const launchOptions = () => ({
  executablePath: findChromium(),
  args: [
    '--disable-gpu',
    '--disable-quic',
    `--disable-features=${UNWANTED_FEATURES}`,
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
  ],
});

export const PHONE = { width: 390, height: 844 };
