export const settings = {
  title: 'Settings',
  version: 'Hullkeep {{version}}',
  account: {title: 'Account', signedIn: 'Signed in', signedOut: 'Signed out'},
  notifications: {
    title: 'Notifications',
    maintenance: 'Maintenance reminders',
    maintenanceDescription: 'Ahead of the due date, and on the day',
    documents: 'Document expiry',
    documentsDescription: '30 days before, and on the day',
  },
  units: {
    title: 'Units and currency',
    fuel: 'Fuel',
    length: 'Length',
    L: 'Litres',
    gal: 'US gallons',
    m: 'Metres',
    ft: 'Feet',
    currency: 'Default currency',
    currencyHint:
      'Used for new entries and summaries. Existing entries keep their currency.',
  },
  data: {
    title: 'Your data',
    import: 'Import a spreadsheet',
    importDescription: 'Services, expenses, trips or reminders',
    export: 'Export everything',
    exportDescription: 'Spreadsheets, photos and documents',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message:
      'Your records stay on this phone, hidden until you sign in again. Alerts stop in the meantime.',
    pendingMessage:
      'Some changes aren’t backed up yet. They stay on this phone only, hidden until you sign in again. Alerts stop in the meantime.',
    failed: 'Couldn’t sign out. This phone’s storage may be full.',
  },
  deleteAccount: {
    action: 'Delete account',
    title: 'Delete your account?',
    message:
      'This removes all boats, records, photos and documents of {{email}} from this phone, your other devices and the backup. It can’t be undone.',
    unreachable:
      'Deleting your account needs a connection. Check it and try again.',
    signInFirst: 'Sign in again before deleting your account.',
    failed: 'Couldn’t finish deleting your account. Please try again.',
  },
};
