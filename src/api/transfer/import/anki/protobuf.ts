import { PbfReader } from 'pbf';

const VARINT = 0;
const BYTES = 2;

export interface Message {
  number(field: number): number;
  text(field: number): string;
  /** Each value of a repeated field. */
  all(field: number): Uint8Array[];
}

/** Reads a message by its fields' numbers. One that is absent is 0 or empty. Throws if it is cut. */
export function messageOf(bytes: Uint8Array): Message {
  const numbers = new Map<number, number>();
  const contents = new Map<number, Uint8Array[]>();
  const reader = new PbfReader(bytes);
  reader.readFields(field => {
    if (reader.type === VARINT) numbers.set(field, reader.readVarint());
    if (reader.type !== BYTES) return;
    if (!contents.has(field)) contents.set(field, []);
    contents.get(field)!.push(reader.readBytes());
  }, undefined);
  if (reader.pos !== bytes.length) throw new Error('The message is cut off');
  return {
    number: field => numbers.get(field) ?? 0,
    text: field => new TextDecoder().decode(contents.get(field)?.at(-1) ?? new Uint8Array()),
    all: field => contents.get(field) ?? [],
  };
}
