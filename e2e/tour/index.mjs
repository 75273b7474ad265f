import { expect } from '@playwright/test';
import { account, profile } from './account.mjs';
import { boxes } from './boxes.mjs';
import { browsing, empty } from './browsing.mjs';
import { cards } from './cards.mjs';
import { failures } from './failures.mjs';
import { pictures } from './pictures.mjs';
import { importing, settings } from './settings.mjs';
import { planning, studying } from './studying.mjs';
import { progress, syncing } from './waiting.mjs';
import { writing } from './writing.mjs';

/** Together they reach every screen, sheet, empty state and failure. Each starts from a new install. */
const WALKS = {
  empty,
  browsing,
  writing,
  pictures,
  studying,
  cards,
  boxes,
  planning,
  importing,
  settings,
  account,
  profile,
  syncing,
  progress,
  failures,
};

export const AREAS = Object.keys(WALKS);

/** Goes through one area, calling `visit` with the name of each thing that it shows. */
export function tour(area, app, server, visit) {
  async function stop(name, landmark) {
    await expect(landmark.first()).toBeVisible();
    await visit(name);
  }
  return WALKS[area](app, stop, server);
}
