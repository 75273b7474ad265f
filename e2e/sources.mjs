// What Import's journeys and its tour choose.
import { ankiPackage } from '../test/ankiPackage.mjs';
import { png } from '../test/files.mjs';
import { NOW } from '../test/records.mjs';

const PICTURE = png(240, 90);
const ago = days => Date.parse(NOW) - days * 86_400_000;
const deck = 'Anatomy::Heart';

export const PACKAGE = {
  'Anatomy.apkg': ankiPackage({
    media: { 'heart.png': PICTURE },
    notes: [
      {
        deck,
        fields: ['Which valve is this?<br><img src="heart.png">', 'The mitral valve'],
        cards: [{ due: 0, log: [{ at: ago(3), ease: 1 }] }],
      },
      { deck, fields: ['aorta', 'the largest artery [sound:gone.mp3]'] },
      {
        deck,
        fields: ['systole', 'contraction'],
        cards: [{ log: [{ at: ago(9) }, { at: ago(1) }] }],
      },
      { deck, fields: ['diastole', 'relaxation'], cards: [{ suspended: true }] },
    ],
  }),
};

export const NOTES = {
  'Heart.md': '![[heart.png]]\n\nThe ==mitral== valve has two cusps.',
  'Lungs.md': 'The right one has three lobes.',
  'heart.png': PICTURE,
};

/** `files` has text or bytes by name. */
export async function chooseFiles(app, files) {
  const chooser = app.page.waitForEvent('filechooser');
  await app.press('Choose file');
  const asFile = ([name, content]) => ({
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  });
  await (await chooser).setFiles(Object.entries(files).map(asFile));
}
