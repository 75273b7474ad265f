export const reminder = {
  title: 'Reminder',
  daily: 'Daily reminder',
  hint: 'Only on days with no notion yet.',
  onlyWhileOpen: 'In a browser, the reminder appears only while the app is open.',
  time: 'Time',
  timeIs: (time: string): string => `Time, ${time}`,
  off: 'Notifications are off',
  allow: 'Allow notifications',
  openSettings: 'Open system settings',
  allowInBrowser: 'Allow them in the browser’s settings for this site, beside its address.',
  unavailable: 'This browser cannot show notifications.',
  notification: {
    title: 'What did you learn today?',
    body: 'Write down one notion while it is fresh.',
  },
} as const;
