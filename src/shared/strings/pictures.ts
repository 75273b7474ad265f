export const pictures = {
  tooLarge: (megabytes: number): string => `It is larger than ${megabytes} MB.`,
  tooManyPixels: (megapixels: number): string => `It has more than ${megapixels} megapixels.`,
  unknownFormat: 'It is not a picture or a sound in a format that the app knows.',
  damaged: 'It is cut off or damaged.',
} as const;
