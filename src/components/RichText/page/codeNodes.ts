import type { AnyExtension } from '@tiptap/core';
import { Code } from '@tiptap/extension-code';
import { CodeBlock } from '@tiptap/extension-code-block';

/** By default code takes no other mark, and so no part of it could be hidden. */
export const codeNodes: AnyExtension[] = [
  Code.extend({ excludes: 'code' }),
  CodeBlock.extend({ marks: 'hidden cover' }),
];
