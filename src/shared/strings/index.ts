import { account } from './account';
import { anki } from './anki';
import { backup } from './backup';
import { boxes } from './boxes';
import { calendar } from './calendar';
import { cards } from './cards';
import { categories } from './categories';
import { common } from './common';
import { credentials } from './credentials';
import { editor } from './editor';
import { exporting } from './exporting';
import { failure } from './failure';
import { importing } from './importing';
import { markdown } from './markdown';
import { memory } from './memory';
import { notions } from './notions';
import { paste } from './paste';
import { pictures } from './pictures';
import { profile } from './profile';
import { quiz } from './quiz';
import { reminder } from './reminder';
import { selecting } from './selecting';
import { settings } from './settings';
import { statistics } from './statistics';
import { sync } from './sync';
import { zip } from './zip';

export const strings = {
  ...common,
  account,
  anki,
  backup,
  boxes,
  calendar,
  cards,
  categories,
  credentials,
  editor,
  exporting,
  failure,
  importing,
  markdown,
  memory,
  notions,
  paste,
  pictures,
  profile,
  quiz,
  reminder,
  selecting,
  settings,
  statistics,
  sync,
  zip,
} as const;
