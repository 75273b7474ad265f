export const profile = {
  changePassword: 'Change password',
  aboutChangePassword: 'Your other devices will ask for the new one. They keep their journal.',
  currentPassword: 'Current password',
  wrongPassword: 'This is not your current password.',
  passwordUnconfirmed:
    'The server’s answer did not arrive. Save again: if your current password is then refused, the new one holds.',

  changeEmail: 'Change e-mail',
  aboutChangeEmail: (email: string): string =>
    `It is now ${email}. You will sign in with the new one, and reset links will go there.`,
  newEmail: 'New e-mail',
  saveEmail: 'Save e-mail',
  emailTaken: 'Another account has this e-mail.',
  emailChanged: 'Your e-mail was changed',
  emailUnconfirmed:
    'The server’s answer did not arrive. Settings will show your e-mail as it is after the next sync.',
  connectToChange: 'Connect to make this change.',

  devices: 'Devices',
  aboutDevices:
    'A device whose session you end keeps what it has, and stops syncing until it signs in again.',
  kinds: { ios: 'iPhone or iPad', android: 'Android', browser: 'Browser', unknown: 'Other device' },
  thisDevice: 'This device',
  lastUsed: (when: string): string => `Last used ${when}`,
  end: 'End',
  endOne: (kind: string, lastUsed: string): string => `End session: ${kind}, ${lastUsed}`,
  endOthers: 'End all other sessions',
  noOthers: 'No other device is signed in.',
  loadingDevices: 'Asking the server…',
  connectForDevices: 'Connect to see your devices or end a session.',
} as const;
