import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const PROGRAMS = ['WebKitWebDriver', 'Xvfb', 'xclip'];

const isOnPath = name =>
  process.env.PATH.split(delimiter).some(folder => existsSync(join(folder, name)));

/** Whether WebKitGTK can be driven here, on a screen of its own and with a real clipboard. */
export const hasWebKit = () => PROGRAMS.every(isOnPath);
