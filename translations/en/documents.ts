export const documents = {
  add: 'Add document',
  search: 'Search documents',
  types: {
    insurance: 'Insurance',
    registration: 'Registration',
    warranty: 'Warranty',
    survey: 'Survey',
    other: 'Other',
  },
  status: {expiresSoon: 'Expires soon', expired: 'Expired'},
  validity: {
    noExpiry: 'no expiry',
    until: 'until {{date}}',
    renewed: 'renewed',
  },
  totals: {
    documents_one: 'document',
    documents_other: 'documents',
    expired_one: 'expired',
    expired_other: 'expired',
    expiresSoon_one: 'expires soon',
    expiresSoon_other: 'expire soon',
  },
  noBoat: 'Add a boat, then keep its insurance and other papers here.',
  empty: {
    title: 'No documents yet',
    message:
      'Keep insurance, registration and warranties here. They open without a signal.',
    action: 'Add your first document',
  },
  availability: {
    offlineComplete_one: 'You’re offline. Your document is on this phone.',
    offlineComplete_other:
      'You’re offline. All {{count, number}} documents are on this phone.',
    offlineIncomplete_one:
      'You’re offline. {{count, number}} document isn’t on this phone yet.',
    offlineIncomplete_other:
      'You’re offline. {{count, number}} documents aren’t on this phone yet.',
    incomplete_one: '{{count, number}} document isn’t on this phone yet.',
    incomplete_other: '{{count, number}} documents aren’t on this phone yet.',
    missing: 'Not on this phone yet',
  },
  expiring: {
    title: 'Papers to renew',
    showAll: 'Show all {{total, number}}',
  },
  renew: 'Renew',
  renewNamed: 'Renew {{title}}',
  viewer: {
    expiredAgo_one: 'Expired {{count, number}} day ago.',
    expiredAgo_other: 'Expired {{count, number}} days ago.',
    expiresToday: 'Expires today.',
    expiresIn_one: 'Expires in {{count, number}} day.',
    expiresIn_other: 'Expires in {{count, number}} days.',
    renewed: 'This document has been renewed.',
    openRenewal: 'Open new one',
  },
  form: {
    newTitle: 'New document',
    editTitle: 'Edit document',
    renewTitle: 'Renew document',
    renewHint:
      'Add the new paper and check its dates. The old one stays readable, without alerts.',
    type: 'Type',
    issueDate: 'Issued',
    expiryDate: 'Expires',
    expiryBeforeIssue: 'Choose a date on or after the issue date.',
    pagesRequired: 'Add a PDF, a photo or a scan.',
  },
  pages: {
    hint: 'PDF, JPEG, PNG or HEIC, up to {{limit, number}} MB each.',
    scan: 'Scan',
    library: 'Photo',
    files: 'PDF or file',
    numbered: 'Page {{number, number}}',
    remove: 'Remove page {{number, number}}',
    moveEarlier: 'Move page {{number, number}} earlier',
    moveLater: 'Move page {{number, number}} later',
    scanNextTitle: 'Page added',
    scanNextMessage: 'Does the document have another page?',
    scanNext: 'Scan next page',
  },
  deleteTitle: 'Delete “{{title}}”?',
  deleteMessage:
    'The document and its pages will be removed from all your devices and your backup.',
};
