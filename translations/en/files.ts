export const files = {
  share: 'Share',
  shareFailed: 'Couldn’t share this file. This phone’s storage may be full.',
  percentage: '{{value, number}}%',
  importing: 'Adding…',
  stillImporting: 'A file is still being added. Save again in a moment.',
  openSettings: 'Open Settings',
  sizeKb: '{{value, number}} KB',
  sizeMb: '{{value, number}} MB',
  pdf: 'PDF',
  sources: {
    camera: 'Take a photo',
    library: 'Choose from library',
    files: 'Choose a file',
  },
  importErrors: {
    partial_one: '{{count, number}} file wasn’t added.',
    partial_other: '{{count, number}} files weren’t added.',
    cameraDenied:
      'Hullkeep isn’t allowed to use the camera. You can allow it in Settings.',
    cameraUnavailable: 'The camera isn’t available on this device.',
    diskFull: 'This phone’s storage is full. Free some space and try again.',
    empty: 'This file is empty.',
    tooLarge: 'This file is larger than the {{limit, number}} MB limit.',
    undecodable: 'This image is damaged, or this phone can’t read its format.',
    unreadable:
      'This file couldn’t be read. If it’s in cloud storage, download it first.',
    unsupportedImageType:
      'Only JPEG, PNG and HEIC images can be added as photos.',
    unsupportedType: 'Only PDF, JPEG, PNG and HEIC files can be added.',
  },
  upload: {
    queued: 'Waiting to upload',
    uploading: 'Uploading',
    failed: 'Upload failed',
    retry: 'Retry uploading {{name}}',
  },
  uploadFailures: {
    connection: 'Upload failed. Still on this phone.',
    quotaExceeded: 'Not backed up: your account’s storage is full.',
    tooLarge: 'Not backed up: the file is too large for the server.',
    unreadable: 'Not backed up: the file is no longer on this phone.',
    unsupportedType: 'Not backed up: the server doesn’t accept this file type.',
  },
  receipts: {
    add: 'Add receipt',
    title: 'Receipt',
    numbered: 'Receipt {{number, number}}',
    remove: 'Remove {{name}}',
  },
  viewer: {
    pageOf: 'Page {{number, number}} of {{total, number}}',
    fileOf: 'File {{number, number}} of {{total, number}}',
    previous: 'Previous',
    next: 'Next',
    downloadAgain: 'Download again',
  },
  unavailable: {
    downloading: {
      title: 'Downloading',
      message: 'Afterwards it opens without a connection.',
    },
    offline: {
      title: 'Not on this phone yet',
      message: 'It downloads as soon as you’re back online.',
    },
    signedOut: {
      title: 'Not on this phone yet',
      message: 'Sign in again to download it.',
    },
    notUploaded: {
      title: 'Still on your other device',
      message:
        'Open Hullkeep with a connection on the device that added this file, and it will appear here.',
    },
    connection: {
      title: 'Couldn’t download this file',
      message: 'The server didn’t answer, or the connection was lost.',
    },
    diskFull: {
      title: 'Couldn’t download this file',
      message: 'This phone’s storage is full. Free some space and try again.',
    },
    notFound: {
      title: 'Couldn’t download this file',
      message:
        'It isn’t in your backup. Open Hullkeep with a connection on the device that added it.',
    },
    unreadable: {
      title: 'Can’t show this file',
      message:
        'It may be damaged or protected by a password. Share it to try another app.',
    },
    deleted: {
      title: 'No longer here',
      message: 'This was deleted, perhaps on another device.',
    },
  },
};
