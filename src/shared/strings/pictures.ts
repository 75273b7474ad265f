export const pictures = {
  picture: 'Picture',
  pictureStates: {
    here: '',
    loading: '',
    missing: 'This picture is not on this device yet.',
    unreadable: 'This device cannot show this picture.',
  },
  play: 'Play sound',
  stop: 'Stop sound',
  soundStates: {
    here: '',
    loading: '',
    missing: 'Sound not on this device yet',
    unreadable: 'This device cannot play this sound',
  },
  tooLarge: (megabytes: number): string => `It is larger than ${megabytes} MB.`,
  tooManyPixels: (megapixels: number): string => `It has more than ${megapixels} megapixels.`,
  unknownFormat: 'It is not a picture or a sound in a format that the app knows.',
  damaged: 'It is cut off or damaged.',
} as const;
