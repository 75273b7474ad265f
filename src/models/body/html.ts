/** Elements whose content is not prose. It is neither shown nor searched. */
export const UNREAD_ELEMENTS: readonly string[] = [
  'audio',
  'canvas',
  'head',
  'iframe',
  'noembed',
  'noframes',
  'noscript',
  'object',
  'script',
  'style',
  'svg',
  'template',
  'title',
  'video',
];

export const MATH_TYPES = { inline: 'inline-math', block: 'block-math' } as const;
