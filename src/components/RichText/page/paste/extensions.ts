import { Extension, type Extensions } from '@tiptap/core';
import { copying } from './copying';
import { Link } from './link';
import { pastePlugin } from './pastePlugin';
import { Ruby } from './ruby';

const Paste = Extension.create({
  name: 'notionPaste',
  priority: 1000,
  addProseMirrorPlugins() {
    return [pastePlugin(this.editor), copying(this.editor.schema)];
  },
});

/** Pasting, and the content that comes only from a paste. */
export const pasteExtensions: Extensions = [Paste, Link, Ruby];
