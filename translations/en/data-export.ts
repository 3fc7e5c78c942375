export const dataExport = {
  archive: {
    title: 'Export',
    accountTitle: 'Your whole account',
    description:
      'One ZIP file with your records as spreadsheets, and all your files.',
    noBoat: 'Once you have a boat, you can export all its records here.',
    spreadsheets: 'Spreadsheets (CSV)',
    files: 'Files ({{size}})',
    fileGroups: {
      photo: 'Photos',
      receipt: 'Receipts',
      document: 'Document scans and PDFs',
    },
    hint: 'Services, trips, expenses and reminders can be imported into Hullkeep again.',
    create: 'Create ZIP file',
    share: 'Share ZIP file',
    readyTitle: 'Your export is ready',
    readyMessage: 'Save it somewhere safe, or send it to someone.',
    incompleteTitle_one: 'Ready, but {{count, number}} file is missing',
    incompleteTitle_other: 'Ready, but {{count, number}} files are missing',
    incompleteMessage:
      'All your records are in it, with a list of what is missing.',
    willDownload_one:
      '{{count, number}} file ({{size}}) isn’t on this phone yet and will be downloaded first.',
    willDownload_other:
      '{{count, number}} files ({{size}}) aren’t on this phone yet and will be downloaded first.',
    willOmit_one:
      '{{count, number}} file isn’t on this phone and can’t be downloaded now. The export will name it as missing.',
    willOmit_other:
      '{{count, number}} files aren’t on this phone and can’t be downloaded now. The export will name them as missing.',
  },
  serviceHistory: {
    title: 'Service history',
    description:
      'A PDF for a buyer, surveyor or insurer: the boat, its engines, its services and what is due next.',
    options: 'Also include',
    notes: 'Notes',
    notesHint: 'What you wrote about each service.',
    costs: 'Costs',
    costsHint: 'For each service, with yearly totals.',
    receipts: 'Receipt images',
    receiptsHint_one: '{{count, number}} image, which may show prices.',
    receiptsHint_other: '{{count, number}} images, which may show prices.',
    noReceiptsHint: 'No service has a photo of a receipt yet.',
    receiptLimit:
      'The PDF holds the newest {{limit, number}} receipt images at most, and says how many more there are. Export records to get them all.',
    noServices:
      'No services are logged yet, so the PDF shows only the boat and what is due.',
    hint: 'You can read the PDF before you share it.',
    create: 'Create PDF',
    share: 'Share PDF',
    change: 'Change',
    coverPhoto: 'Cover photo',
    receiptName: 'Receipt for {{title}}',
    omitted_one: '{{count, number}} file isn’t shown in the PDF.',
    omitted_other: '{{count, number}} files aren’t shown in the PDF.',
    showOmitted: 'Details',
    omittedTitle: 'Not in the PDF',
    readyTitle: 'Your PDF is ready',
    noPreview: 'It can’t be shown here. Share it to open it in another app.',
  },
  restoring:
    'Your records are still being restored to this phone, so some may be left out.',
  progress: {
    stages: {
      preparing: 'Gathering your records',
      downloading: 'Downloading files',
      compressing: 'Creating the ZIP file',
      resizing: 'Adding receipts',
      printing: 'Laying out the pages',
    },
    hint: 'You can close this screen and keep using Hullkeep meanwhile.',
    cancel: 'Cancel export',
  },
  readyHint: 'To share it, go back to where you started it.',
  failures: {
    diskFull:
      'This phone’s storage is too full for the export. Free some space and try again.',
    unexpected: 'The export didn’t finish. Your records are safe. Try again.',
  },
  omissionReasons: {
    notUploaded: 'Still on the device that added it',
    offline: 'Not downloaded: you were offline',
    signedOut: 'Not downloaded: you were signed out',
    downloadFailed: 'The download failed',
    unreadable: 'The file couldn’t be read',
    pdf: 'A PDF can’t be placed inside this PDF',
    overLimit: 'Over the limit for images in one PDF',
  },
  /** Also the names of files and directories in the ZIP file. */
  names: {
    boat: 'Boats',
    engine: 'Engines',
    engineHoursReading: 'Meter readings',
    reminder: 'Reminders',
    service: 'Services',
    trip: 'Trips',
    expense: 'Expenses',
    document: 'Documents',
    photo: 'Photos',
    attachment: 'Attachments',
    receipt: 'Receipts',
  },
  fileNames: {
    archive: '{{name}} export {{date}}',
    serviceHistory: '{{name}} service history {{date}}',
    missingFiles: 'Missing files',
    unknownBoat: 'Other boat',
    photo: '{{date}} Photo',
    page: '{{title}} - page {{number}}',
  },
  missingFilesIntroduction:
    'These files were not on the phone when this export was made, so they are not in it.',
  columns: {
    archivedAt: 'Archived',
    engine: 'Engine',
    firstReadingDate: 'Date of first reading',
    currentHours: 'Current hours',
    meterReplacements: 'Meter replacements',
    meterReplacement: '{{date}}: offset {{hours, number}} h',
    previousDocument: 'Renews',
    file: 'File',
    owner: 'Belongs to',
    originalName: 'Original name',
  },
  owners: {service: 'Service', expense: 'Expense', document: 'Document'},
  report: {
    date: 'As of {{date}}',
    footer: '{{name}} · Service history · {{date}}',
    serviceCount: 'Services logged',
    firstService: 'Earliest service',
    lastService: 'Latest service',
    totalCost: 'Total cost',
    power: 'Power',
    readOn: 'read on {{date}}',
    meterReplaced: 'Hour meter replaced on {{date}}.',
    presentMeter:
      'Hours in this document are totals for the engine’s life. The present meter shows {{hours}}.',
    work: 'Work done',
    kind: 'Kind',
    yearTotal: 'Total for {{year}}',
    noServices: 'No services have been logged for this boat.',
    dueNext: 'Due next',
    job: 'Job',
    dueHours: 'Due at',
    status: 'Status',
    nothingDue: 'No jobs are planned.',
    receiptsOnFile_one: '{{count, number}} receipt on file',
    receiptsOnFile_other: '{{count, number}} receipts on file',
    omittedReceipts: {
      pdf_one:
        '{{count, number}} receipt is a PDF file, which can’t be shown in this document.',
      pdf_other:
        '{{count, number}} receipts are PDF files, which can’t be shown in this document.',
      overLimit_one:
        '{{count, number}} older receipt isn’t shown, because this document holds at most {{imageLimit, number}} images or {{sizeLimit, number}} MB of them.',
      overLimit_other:
        '{{count, number}} older receipts aren’t shown, because this document holds at most {{imageLimit, number}} images or {{sizeLimit, number}} MB of them.',
      unavailable_one:
        '{{count, number}} receipt wasn’t available when this document was made.',
      unavailable_other:
        '{{count, number}} receipts weren’t available when this document was made.',
    },
    askOwner: 'Ask the owner for the receipts marked “on file”.',
    source: 'Made with Hullkeep from the owner’s records.',
  },
};
