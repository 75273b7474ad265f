export const paste = {
  tooLarge: (kilobytes: number): string =>
    `That is too large: a body can hold at most ${kilobytes} KB. Nothing was pasted.`,
  picturesLeftOut: 'A notion cannot hold pictures, so they were left out.',
} as const;
