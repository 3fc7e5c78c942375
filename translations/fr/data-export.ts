import type {Translation} from '..';

export const dataExport: Translation['dataExport'] = {
  archive: {
    title: 'Exporter',
    accountTitle: 'Tout votre compte',
    description:
      'Un seul ZIP avec vos données sous forme de tableaux et tous vos fichiers.',
    noBoat:
      'Dès que vous aurez ajouté un bateau, vous pourrez exporter ici toutes ses données.',
    spreadsheets: 'Tableaux (CSV)',
    files: 'Fichiers ({{size}})',
    fileGroups: {
      photo: 'Photos',
      receipt: 'Reçus',
      document: 'Documents scannés et PDF',
    },
    hint: 'Les interventions, sorties, dépenses et rappels peuvent être réimportés dans Hullkeep.',
    create: 'Créer le ZIP',
    share: 'Partager le ZIP',
    readyTitle: 'Votre export est prêt',
    readyMessage: 'Gardez-le en lieu sûr ou envoyez-le à quelqu’un.',
    incompleteTitle_one: 'Prêt, mais il manque {{count, number}} fichier',
    incompleteTitle_other: 'Prêt, mais il manque {{count, number}} fichiers',
    incompleteMessage:
      'Toutes vos données y sont, avec la liste de ce qui manque.',
    willDownload_one:
      '{{count, number}} fichier ({{size}}) n’est pas encore sur ce téléphone et sera d’abord téléchargé.',
    willDownload_other:
      '{{count, number}} fichiers ({{size}}) ne sont pas encore sur ce téléphone et seront d’abord téléchargés.',
    willOmit_one:
      '{{count, number}} fichier n’est pas sur ce téléphone et ne peut pas être téléchargé pour l’instant. L’export signalera son absence.',
    willOmit_other:
      '{{count, number}} fichiers ne sont pas sur ce téléphone et ne peuvent pas être téléchargés pour l’instant. L’export signalera leur absence.',
  },
  serviceHistory: {
    title: 'Carnet d’entretien',
    description:
      'Un PDF pour un acheteur, un expert ou un assureur\u00a0: le bateau, ses moteurs, les interventions et les prochaines échéances.',
    options: 'Inclure aussi',
    notes: 'Notes',
    notesHint: 'Ce que vous avez écrit sur chaque intervention.',
    costs: 'Coûts',
    costsHint: 'Par intervention, avec les totaux annuels.',
    receipts: 'Images des reçus',
    receiptsHint_one: '{{count, number}} image, où des prix peuvent figurer.',
    receiptsHint_other:
      '{{count, number}} images, où des prix peuvent figurer.',
    noReceiptsHint: 'Aucune intervention n’a encore de photo de reçu.',
    receiptLimit:
      'Le PDF contient au plus les {{limit, number}} images de reçus les plus récentes et indique combien il en reste. Exportez les données pour les avoir toutes.',
    noServices:
      'Aucune intervention n’est encore notée\u00a0: le PDF ne présente que le bateau et ses échéances.',
    hint: 'Vous pourrez relire le PDF avant de le partager.',
    create: 'Créer le PDF',
    share: 'Partager le PDF',
    change: 'Modifier',
    coverPhoto: 'Photo de couverture',
    receiptName: 'Reçu pour «\u00a0{{title}}\u00a0»',
    omitted_one: '{{count, number}} fichier ne figure pas dans le PDF.',
    omitted_other: '{{count, number}} fichiers ne figurent pas dans le PDF.',
    showOmitted: 'Détails',
    omittedTitle: 'Absents du PDF',
    readyTitle: 'Votre PDF est prêt',
    noPreview:
      'Impossible de l’afficher ici. Partagez-le pour l’ouvrir dans une autre app.',
  },
  restoring:
    'Vos données sont en cours de restauration sur ce téléphone\u00a0: il peut en manquer.',
  progress: {
    stages: {
      preparing: 'Préparation des données',
      downloading: 'Téléchargement des fichiers',
      compressing: 'Création du ZIP',
      resizing: 'Ajout des reçus',
      printing: 'Mise en page',
    },
    hint: 'Vous pouvez fermer cet écran et continuer à utiliser Hullkeep en attendant.',
    cancel: 'Annuler l’export',
  },
  readyHint: 'Pour le partager, revenez à l’écran où vous l’avez créé.',
  failures: {
    diskFull:
      'Le stockage de ce téléphone est insuffisant pour l’export. Libérez de l’espace et réessayez.',
    unexpected:
      'L’export n’a pas abouti. Vos données sont intactes. Réessayez.',
  },
  omissionReasons: {
    notUploaded: 'Encore sur l’appareil d’origine',
    offline: 'Non téléchargé\u00a0: vous étiez hors ligne',
    signedOut: 'Non téléchargé\u00a0: la session était fermée',
    downloadFailed: 'Le téléchargement a échoué',
    unreadable: 'Le fichier est illisible',
    pdf: 'Un PDF ne peut pas être inséré dans ce PDF',
    overLimit: 'Au-delà de la limite d’images par PDF',
  },
  names: {
    boat: 'Bateaux',
    engine: 'Moteurs',
    engineHoursReading: 'Relevés de compteur',
    reminder: 'Rappels',
    service: 'Interventions',
    trip: 'Sorties',
    expense: 'Dépenses',
    document: 'Documents',
    photo: 'Photos',
    attachment: 'Pièces jointes',
    receipt: 'Reçus',
  },
  fileNames: {
    archive: 'Export {{name}} {{date}}',
    serviceHistory: 'Carnet d’entretien {{name}} {{date}}',
    missingFiles: 'Fichiers manquants',
    unknownBoat: 'Autre bateau',
    photo: '{{date}} Photo',
    page: '{{title}} - page {{number}}',
  },
  missingFilesIntroduction:
    'Ces fichiers n’étaient pas sur le téléphone au moment de l’export\u00a0: ils n’y figurent donc pas.',
  columns: {
    archivedAt: 'Archivé le',
    engine: 'Moteur',
    firstReadingDate: 'Date du premier relevé',
    currentHours: 'Heures actuelles',
    meterReplacements: 'Remplacements de compteur',
    meterReplacement: '{{date}}\u00a0: écart de {{hours, number}} h',
    previousDocument: 'Renouvelle',
    file: 'Fichier',
    owner: 'Rattaché à',
    originalName: 'Nom d’origine',
  },
  owners: {service: 'Intervention', expense: 'Dépense', document: 'Document'},
  report: {
    date: 'Au {{date}}',
    footer: '{{name}} · Carnet d’entretien · {{date}}',
    serviceCount: 'Interventions',
    firstService: 'Première intervention',
    lastService: 'Dernière intervention',
    totalCost: 'Coût total',
    power: 'Puissance',
    readOn: 'relevé du {{date}}',
    meterReplaced: 'Compteur d’heures remplacé le {{date}}.',
    presentMeter:
      'Ce document donne les heures totales du moteur depuis sa mise en service. Le compteur actuel affiche {{hours}}.',
    work: 'Travaux effectués',
    kind: 'Type',
    yearTotal: 'Total {{year}}',
    noServices: 'Aucune intervention n’a été notée pour ce bateau.',
    dueNext: 'Prochaines échéances',
    job: 'Tâche',
    dueHours: 'Heures moteur',
    status: 'État',
    nothingDue: 'Aucune tâche n’est prévue.',
    receiptsOnFile_one: '{{count, number}} reçu au dossier',
    receiptsOnFile_other: '{{count, number}} reçus au dossier',
    omittedReceipts: {
      pdf_one:
        '{{count, number}} reçu est au format PDF et ne peut pas figurer dans ce document.',
      pdf_other:
        '{{count, number}} reçus sont au format PDF et ne peuvent pas figurer dans ce document.',
      overLimit_one:
        '{{count, number}} reçu plus ancien ne figure pas ici, car ce document est limité à {{imageLimit, number}} images ou à {{sizeLimit, number}} Mo d’images.',
      overLimit_other:
        '{{count, number}} reçus plus anciens ne figurent pas ici, car ce document est limité à {{imageLimit, number}} images ou à {{sizeLimit, number}} Mo d’images.',
      unavailable_one:
        '{{count, number}} reçu n’était pas disponible à la création de ce document.',
      unavailable_other:
        '{{count, number}} reçus n’étaient pas disponibles à la création de ce document.',
    },
    askOwner:
      'Demandez au propriétaire les reçus signalés «\u00a0au dossier\u00a0».',
    source: 'Créé avec Hullkeep à partir des données du propriétaire.',
  },
};
