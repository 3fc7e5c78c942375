export const auth = {
  tagline:
    'Your boat’s services, papers, trips and costs, with or without signal.',
  email: {
    label: 'E-mail address',
    placeholder: 'you@example.com',
    submit: 'Send code',
    explanation:
      'No password needed. We’ll e-mail you a six-digit code, and set up your account if you’re new.',
  },
  code: {
    prompt: 'Enter the code we sent to',
    label: 'Sign-in code',
    resendCountdown: 'Send a new code in {{time}}',
    resend: 'Send a new code',
    resent: 'We sent a new code.',
    changeEmail: 'Use another e-mail address',
  },
  errors: {
    invalidEmail: 'Enter an e-mail address such as you@example.com.',
    invalidCode:
      'That code is wrong or has expired. Check it, or send a new one.',
    rateLimited: 'Too many attempts for this address. Please try again later.',
    unreachable:
      'Hullkeep can’t be reached. Check your connection and try again.',
    storage:
      'Couldn’t save the sign-in on this phone. Free some space and try again.',
  },
  expired: {
    title: 'Please sign in again',
    message:
      'Your records are still on this phone. Backup is paused until you sign in.',
    continueOffline: 'Continue offline',
    banner: 'You’re signed out, so changes aren’t backed up.',
    signIn: 'Sign in',
  },
  deleted: {
    title: 'Account deleted',
    message:
      'Your records and files have been removed from this phone and from the backup.',
  },
  earlierRecords: {
    title: 'Keep the records on this phone?',
    message:
      'This phone has records from an earlier account with the same address. Keep them to add them to this account, or erase them for good.',
    keep: 'Keep records',
    erase: 'Erase',
  },
};
