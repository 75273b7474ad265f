import { execSync } from 'node:child_process';
import { aptInstall, canUseApt } from './apt.mjs';
import { findChromium } from './chromium.mjs';

if (!findChromium()) {
  if (canUseApt) aptInstall('chromium');
  else execSync('npx playwright install chromium', { stdio: 'inherit' });
}
