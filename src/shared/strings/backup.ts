export const backup = {
  notRestored: (cause = ''): string => `Nothing was restored. ${cause}`,
  tooLarge: (megabytes: number): string => `The file is too large: the limit is ${megabytes} MB.`,
  savedTooLarge: (megabytes: number): string =>
    `The backup was saved, but it is over ${megabytes} MB, which is more than Restore accepts.`,
  empty: 'The file is empty.',
  foreign: 'The file is not a Notes Quiz Learning backup.',
  notText:
    'The file is not a Notes Quiz Learning backup, or it was saved again in another encoding. Choose the .json file that Back up made.',
  notJson: 'The file is damaged: it is cut short or is not valid JSON.',
  newer: 'The backup was made by a newer version of the app. Update the app to restore it.',
  invalid: (place: string): string => `The file is damaged: ${place} is missing or not valid.`,
  repeated: (place: string): string => `The file is damaged: ${place} repeats an earlier record.`,
  dangling: (place: string): string =>
    `The file is damaged: ${place} names a record that the file does not hold.`,
} as const;
