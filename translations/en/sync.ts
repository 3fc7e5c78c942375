export const sync = {
  title: 'Backup',
  statusLabel: 'Backup status: {{status}}',
  states: {
    backedUp: {
      title: 'Backed up',
      message: 'All your records are safe, even if this phone goes overboard.',
    },
    waiting: {
      title: 'Backing up',
      message: 'Your latest changes are on their way. Carry on as usual.',
    },
    restoring: {
      title: 'Restoring',
      message: 'Your records are still coming in from your backup.',
    },
    offline: {
      title: 'Offline',
      message:
        'Changes are saved on this phone and backed up once you have a connection.',
    },
    signedOut: {
      title: 'Signed out',
      message: 'Changes are saved on this phone. Sign in to back them up.',
    },
    unreachable: {
      title: 'Can’t reach your backup',
      message: 'Changes are saved on this phone, and Hullkeep keeps trying.',
    },
    storageFailed: {
      title: 'Backup paused',
      message: 'Free some space on this phone, then back up again.',
    },
    refused: {
      title: 'Backup incomplete',
      message:
        'The items below couldn’t be backed up. They’re still on this phone.',
    },
  },
  blocked: {
    offline: 'You’re offline. Try again when you have a connection.',
    signedOut: 'Sign in to back up and fetch changes.',
    unreachable: 'The server isn’t answering. Try again later.',
    storageFailed: 'Free some space on this phone and try again.',
  },
  summary: {
    changes_one: '{{count, number}} change waiting',
    changes_other: '{{count, number}} changes waiting',
    files_one: '{{count, number}} file waiting',
    files_other: '{{count, number}} files waiting',
    refused_one: '{{count, number}} refused',
    refused_other: '{{count, number}} refused',
  },
  lastBackup: 'Last backup',
  noBackupYet: 'None yet',
  records: 'Records',
  files: 'Files and photos',
  nothingWaiting: 'Nothing waiting',
  backUpNow: 'Back up now',
  signIn: 'Sign in',
  otherDevices:
    'Sign in with the same e-mail address on another phone or tablet to have your records there too.',
  refused: {
    heading: 'Not backed up',
    types: {
      boat: 'Boat',
      engine: 'Engine',
      engineHoursReading: 'Engine hours',
      reminder: 'Reminder',
      service: 'Service',
      trip: 'Trip',
      expense: 'Expense',
      document: 'Document',
      photo: 'Photo',
      attachment: 'File',
    },
    reasons: {
      quotaExceeded:
        'Your backup has no room for more files. Delete some that you no longer need.',
      tooLarge: 'The file is too large for the server.',
      unreadable:
        'The file is no longer on this phone. Remove it and add it again.',
      unsupportedType: 'The server doesn’t accept this type of file.',
      invalid_record:
        'One of its details wasn’t accepted. Check it and save it again.',
      record_too_large: 'It’s too long. Shorten its notes.',
      record_limit_reached:
        'Your backup is full. Delete records that you no longer need.',
    },
  },
  restore: {
    title: 'Restoring your records',
    message: 'Your boats and papers are on their way.',
    progressLabel: 'Restore progress',
    percentage: '{{percentage, number}}%',
    continueInBackground: 'Continue in the background',
    failedTitle: 'Couldn’t fetch your records',
    failures: {
      offline:
        'You’re offline. Hullkeep carries on from here once you have a connection.',
      unreachable:
        'The server isn’t answering. Nothing is lost, and Hullkeep keeps trying.',
      signedOut: 'You’ve been signed out. Sign in again to carry on from here.',
      storageFailed:
        'This phone’s storage may be full. Free some space and try again.',
    },
    continueWithLocalData: 'Use what’s on this phone',
    noBoatTitle: 'Your records aren’t here yet',
    noBoatMessage:
      'Any boats in your backup appear once the restore has finished.',
    noBoatAction: 'See backup status',
  },
};
