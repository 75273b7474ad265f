export const failure = {
  openTitle: 'Your journal could not be opened',
  loadTitle: 'This could not be loaded',
  inUse: 'It is open in another tab or window. Close that one, then retry.',
  newer: 'It was saved by a newer version of the app and is untouched. Update the app to open it.',
  unreadable: 'The journal’s file is damaged or is not a journal. It has been left untouched.',
  storage: 'The device’s storage is full or cannot be used. Free some space and try again.',
  other: (detail: string): string => `Something went wrong, and nothing was changed. (${detail})`,
  code: 'A part of the app did not arrive. Check that it is still being served, then reload.',
  missingPage: 'This page does not exist.',
  missingHint: 'Go back to carry on with your journal.',
} as const;
