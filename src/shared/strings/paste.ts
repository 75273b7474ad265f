export const paste = {
  tooLarge: (kilobytes: number): string =>
    `That is too large: a body can hold at most ${kilobytes} KB. Nothing was pasted.`,
  mediaLeftOut: 'A notion cannot hold pictures or audio, so they were left out.',
  formulaGap: '[formula]',
  formulasLeftOut: 'The page did not hand over a formula’s source. Add it where [formula] stands.',
  tablesSplit: (limit: number): string =>
    `Tables are limited to ${limit} × ${limit}, so a larger one was split.`,
  propertiesLeftOut: 'The title, category and dates above the text were left out.',
} as const;
