import { escapeAttribute } from 'entities/escape';
import { COVERS, HIDDEN_ATTRIBUTE, MATH_TYPES } from '../body/html';
import { boxPeersIn, withBoxesCovered } from './pictures';
import type { Hidden, Piece } from './pieces';

/** `marked` is the answer on a back, and `plain` reads as if it had never been hidden. */
export type Showing = keyof typeof COVERS | 'marked' | 'plain';

function openingTag({ tag, attributes }: Piece, keeps: (name: string) => boolean): string {
  const kept = Object.entries(attributes).filter(([name]) => keeps(name));
  return `<${tag}${kept.map(([name, value]) => ` ${name}="${escapeAttribute(value)}"`).join('')}>`;
}

function coverOf(piece: Piece, id: string): string {
  const cover = `<span ${HIDDEN_ATTRIBUTE}="${id}">?</span>`;
  if (piece.attributes['data-type'] === MATH_TYPES.block) return `<p>${cover}</p>`;
  if (piece.tag === 'span') return cover;
  return `${openingTag(piece, name => name.endsWith('span'))}${cover}</${piece.tag}>`;
}

/** A body with each hidden part shown as `showingOf` says. Nothing is left of one that is covered. */
export function withParts(
  bodyHtml: string,
  pieces: Piece[],
  showingOf: (part: string) => Showing,
): string {
  let html = '';
  let done = 0;
  for (const piece of pieces) {
    const showing = showingOf(piece.part);
    if (showing === 'marked' || piece.start < done) continue;
    html += bodyHtml.slice(done, piece.start);
    if (showing === 'plain') html += openingTag(piece, name => name !== HIDDEN_ATTRIBUTE);
    else html += coverOf(piece, COVERS[showing]);
    done = showing === 'plain' ? piece.contentStart : piece.end;
  }
  return html + bodyHtml.slice(done);
}

/** The front and the back of one part's card. Its peers would give it away, so both cover them. */
export function askingPart(
  bodyHtml: string,
  { pieces, peers }: Hidden,
  asked: string,
): [front: string, back: string] {
  const groups = [...peers, ...boxPeersIn(bodyHtml)];
  const covered = new Set(groups.flatMap(group => (group.has(asked) ? [...group] : [])));
  const sideWith = (showing: Showing): string =>
    withParts(bodyHtml, pieces, part =>
      part === asked ? showing : covered.has(part) ? 'other' : 'plain',
    );
  return [
    withBoxesCovered(sideWith('asked'), asked, COVERS.asked),
    withBoxesCovered(sideWith('marked'), asked, asked),
  ];
}
