import type {Translation} from '..';

export const documents: Translation['documents'] = {
  add: 'Document toevoegen',
  search: 'Documenten zoeken',
  types: {
    insurance: 'Verzekering',
    registration: 'Registratie',
    warranty: 'Garantie',
    survey: 'Expertise',
    other: 'Overig',
  },
  status: {expiresSoon: 'Bijna verlopen', expired: 'Verlopen'},
  validity: {
    noExpiry: 'verloopt niet',
    until: 'tot {{date}}',
    renewed: 'vernieuwd',
  },
  totals: {
    documents_one: 'document',
    documents_other: 'documenten',
    expired_one: 'verlopen',
    expired_other: 'verlopen',
    expiresSoon_one: 'bijna verlopen',
    expiresSoon_other: 'bijna verlopen',
  },
  noBoat:
    'Voeg een boot toe en bewaar hier de polis en andere scheepspapieren.',
  empty: {
    title: 'Nog geen documenten',
    message:
      'Bewaar hier je polis, registratie en garantiebewijzen. Je opent ze ook zonder bereik.',
    action: 'Voeg je eerste document toe',
  },
  availability: {
    offlineComplete_one: 'Je bent offline. Je document staat op deze telefoon.',
    offlineComplete_other:
      'Je bent offline. Alle {{count, number}} documenten staan op deze telefoon.',
    offlineIncomplete_one:
      'Je bent offline. {{count, number}} document staat nog niet op deze telefoon.',
    offlineIncomplete_other:
      'Je bent offline. {{count, number}} documenten staan nog niet op deze telefoon.',
    incomplete_one:
      '{{count, number}} document staat nog niet op deze telefoon.',
    incomplete_other:
      '{{count, number}} documenten staan nog niet op deze telefoon.',
    missing: 'Nog niet op deze telefoon',
  },
  expiring: {
    title: 'Te vernieuwen',
    showAll: 'Alle {{total, number}} tonen',
  },
  renew: 'Vernieuwen',
  renewNamed: '{{title}} vernieuwen',
  viewer: {
    expiredAgo_one: '{{count, number}} dag geleden verlopen.',
    expiredAgo_other: '{{count, number}} dagen geleden verlopen.',
    expiresToday: 'Verloopt vandaag.',
    expiresIn_one: 'Verloopt over {{count, number}} dag.',
    expiresIn_other: 'Verloopt over {{count, number}} dagen.',
    renewed: 'Dit document is vernieuwd.',
    openRenewal: 'Nieuwe openen',
  },
  form: {
    newTitle: 'Nieuw document',
    editTitle: 'Bewerk document',
    renewTitle: 'Vernieuw document',
    renewHint:
      'Voeg het nieuwe document toe en controleer de datums. Het oude blijft leesbaar, zonder meldingen.',
    type: 'Soort',
    issueDate: 'Afgegeven',
    expiryDate: 'Geldig tot',
    expiryBeforeIssue: 'Kies een datum op of na de afgiftedatum.',
    pagesRequired: 'Voeg een pdf, foto of scan toe.',
  },
  pages: {
    hint: 'Pdf, JPEG, PNG of HEIC, elk maximaal {{limit, number}} MB.',
    scan: 'Scan',
    library: 'Foto',
    files: 'Bestand',
    numbered: 'Pagina {{number, number}}',
    remove: 'Pagina {{number, number}} verwijderen',
    moveEarlier: 'Pagina {{number, number}} naar voren verplaatsen',
    moveLater: 'Pagina {{number, number}} naar achteren verplaatsen',
    scanNextTitle: 'Pagina toegevoegd',
    scanNextMessage: 'Heeft het document nog een pagina?',
    scanNext: 'Volgende pagina scannen',
  },
  deleteTitle: '‘{{title}}’ verwijderen?',
  deleteMessage:
    'Het document en de pagina’s worden van al je apparaten en uit je back-up verwijderd.',
};
