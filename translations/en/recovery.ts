export const recovery = {
  unreadable: {
    title: 'Your records couldn’t be opened',
    message:
      'Nothing has been changed or removed. Try again, or restart the phone if this keeps happening.',
  },
  restore: {
    action: 'Restore from backup',
    title: 'Restore from your backup?',
    message:
      'You need a connection. Changes that were never backed up will be missing, but the unreadable copy stays on this phone.',
    confirm: 'Restore',
    failed: 'Couldn’t start the restore. This phone’s storage may be full.',
  },
  crash: {
    title: 'Something went wrong',
    message: 'Your saved records are safe on this phone.',
    action: 'Back to Home',
  },
};
