import { soundsIn } from '../body/files';
import type { Sides } from './sides';

/** The sounds that each side brings. A back does not repeat those that it shares with its front. */
export function soundsOf({ front, back }: Sides): { front: string[]; back: string[] } {
  const [asked, added] = [soundsIn(front.bodyHtml ?? ''), soundsIn(back.bodyHtml ?? '')];
  for (const file of asked) if (added.includes(file)) added.splice(added.indexOf(file), 1);
  return { front: asked, back: added };
}
