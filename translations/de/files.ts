import type {Translation} from '..';

export const files: Translation['files'] = {
  share: 'Teilen',
  shareFailed:
    'Diese Datei ließ sich nicht teilen. Vielleicht ist auf diesem Gerät kein Platz mehr.',
  percentage: '{{value, number}}\u00a0%',
  importing: 'Wird hinzugefügt …',
  stillImporting:
    'Eine Datei wird noch hinzugefügt. Speichere gleich noch einmal.',
  openSettings: 'Einstellungen',
  sizeKb: '{{value, number}} KB',
  sizeMb: '{{value, number}} MB',
  pdf: 'PDF',
  sources: {
    camera: 'Foto aufnehmen',
    library: 'Aus Fotos auswählen',
    files: 'Datei auswählen',
  },
  importErrors: {
    partial_one: '{{count, number}} Datei wurde nicht hinzugefügt.',
    partial_other: '{{count, number}} Dateien wurden nicht hinzugefügt.',
    cameraDenied:
      'Hullkeep darf die Kamera nicht nutzen. Du kannst das in den Einstellungen erlauben.',
    cameraUnavailable: 'Die Kamera ist auf diesem Gerät nicht verfügbar.',
    diskFull:
      'Auf diesem Gerät ist kein Platz mehr. Gib Speicher frei und versuche es erneut.',
    empty: 'Diese Datei ist leer.',
    tooLarge: 'Diese Datei ist größer als die erlaubten {{limit, number}} MB.',
    undecodable:
      'Dieses Bild ist beschädigt, oder das Gerät kann sein Format nicht lesen.',
    unreadable:
      'Diese Datei ließ sich nicht lesen. Falls sie in der Cloud liegt, lade sie zuerst herunter.',
    unsupportedImageType:
      'Als Fotos lassen sich nur JPEG-, PNG- und HEIC-Bilder hinzufügen.',
    unsupportedType:
      'Du kannst nur PDF-, JPEG-, PNG- und HEIC-Dateien hinzufügen.',
  },
  upload: {
    queued: 'Wartet auf Upload',
    uploading: 'Upload läuft',
    failed: 'Upload fehlgeschlagen',
    retry: '{{name}} erneut hochladen',
  },
  uploadFailures: {
    connection: 'Upload fehlgeschlagen. Die Datei bleibt auf diesem Gerät.',
    quotaExceeded: 'Nicht gesichert: Der Speicher deines Kontos ist voll.',
    tooLarge: 'Nicht gesichert: Die Datei ist zu groß für den Server.',
    unreadable: 'Nicht gesichert: Die Datei ist nicht mehr auf diesem Gerät.',
    unsupportedType:
      'Nicht gesichert: Der Server nimmt diesen Dateityp nicht an.',
  },
  receipts: {
    add: 'Beleg anhängen',
    title: 'Beleg',
    numbered: 'Beleg {{number, number}}',
    remove: '{{name}} entfernen',
  },
  viewer: {
    pageOf: 'Seite {{number, number}} von {{total, number}}',
    fileOf: 'Datei {{number, number}} von {{total, number}}',
    previous: 'Vorherige',
    next: 'Nächste',
    downloadAgain: 'Erneut herunterladen',
  },
  unavailable: {
    downloading: {
      title: 'Download läuft',
      message: 'Danach lässt sich die Datei auch ohne Verbindung öffnen.',
    },
    offline: {
      title: 'Noch nicht auf diesem Gerät',
      message: 'Die Datei wird heruntergeladen, sobald du wieder online bist.',
    },
    signedOut: {
      title: 'Noch nicht auf diesem Gerät',
      message: 'Melde dich erneut an, um die Datei herunterzuladen.',
    },
    notUploaded: {
      title: 'Noch auf deinem anderen Gerät',
      message:
        'Öffne Hullkeep mit Internetverbindung auf dem Gerät, von dem diese Datei stammt. Dann erscheint sie hier.',
    },
    connection: {
      title: 'Download fehlgeschlagen',
      message:
        'Der Server hat nicht geantwortet, oder die Verbindung ist abgebrochen.',
    },
    diskFull: {
      title: 'Download fehlgeschlagen',
      message:
        'Auf diesem Gerät ist kein Platz mehr. Gib Speicher frei und versuche es erneut.',
    },
    notFound: {
      title: 'Download fehlgeschlagen',
      message:
        'Die Datei ist nicht in deinem Backup. Öffne Hullkeep mit Internetverbindung auf dem Gerät, von dem sie stammt.',
    },
    unreadable: {
      title: 'Datei lässt sich nicht anzeigen',
      message:
        'Vielleicht ist sie beschädigt oder passwortgeschützt. Teile sie, um es mit einer anderen App zu versuchen.',
    },
    deleted: {
      title: 'Nicht mehr vorhanden',
      message:
        'Dieser Eintrag wurde gelöscht, vielleicht auf einem anderen Gerät.',
    },
  },
};
