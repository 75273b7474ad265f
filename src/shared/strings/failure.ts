export const failure = {
  openTitle: 'Your journal could not be opened',
  loadTitle: 'This could not be loaded',
  inUse: 'It is open in another tab or window. Close that one, then retry.',
  newer: 'It was saved by a newer version of the app and is untouched. Update the app to open it.',
  unreadable: 'The journal’s file is damaged or is not a journal. It has been left untouched.',
  storage: 'The device’s storage is full or cannot be used. Free some space and try again.',
  cleared:
    'The browser’s data for this app was cleared while it was open. Reload the page, but first copy any text that you want to keep.',
  blocked:
    'This browser does not let the app store anything here, as in a private window. Open it in a normal window.',
  newerBody: 'This notion was written with a newer version of the app. Update the app to edit it.',
  unreadableRecord: (field: string): string =>
    `This version of the app cannot read ${field ? `its ${field}` : 'it'}. Updating the app may help.`,
  otherOwner: 'The journal on this device no longer belongs to that account.',
  upgrading: 'Updating your journal…',
  upgradingHint: 'This happens once. Nothing is lost if the app is closed meanwhile.',
  crashTitle: 'The app ran into a problem',
  crash: 'Your journal and your drafts are safe.',
  startAgain: 'Back to the calendar',
  other: (detail: string): string => `Something went wrong, and nothing was changed. (${detail})`,
  code: 'A part of the app did not arrive. Check that it is still being served, then retry or reload.',
  missingPage: 'This page does not exist.',
  missingHint: 'Go back to carry on with your journal.',
} as const;
