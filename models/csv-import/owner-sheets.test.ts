import {parseCsv} from '../../__tests__/support/csv-files';

it.each([
  [
    'en-GB',
    '\ufeffMaintenance log,,,,,\r\nDate completed,Description of work,Eng. Hrs,Parts (€),Labour (€),Total (€)\r\n04-Mar-24,Impeller,"1,012",48.50,100.00,148.50\r\n',
  ],
  [
    'de-DE',
    '\ufeffWartungsbuch;;;;\r\nDatum;Betriebsstd.;Durchgeführte Arbeiten;Werft/Firma;Kosten in €\r\n04.03.24;1.012;Impeller;selbst; 148,50 € \r\n',
  ],
  [
    'es-ES',
    'Fecha;Trabajo realizado;Horas motor;Taller;Importe (IVA incluido)\n4-mar-24;Impeller;1012;Náutica Sur;148,50 €',
  ],
  [
    'fr-FR',
    "Date d'intervention;Nature des travaux;Nb d'heures moteur;Coût TTC (€)\n04/03/2024;Impeller;1\u202f012;148,50\u00a0€",
  ],
  [
    'it-IT',
    'Data intervento,Lavori eseguiti,Ore moto,Costo (IVA inclusa)\n04/03/2024,Impeller,1.012,"€ 148,50"',
  ],
  [
    'nl-NL',
    'Datum;Uitgevoerde werkzaamheden;Draaiuren motor;Door;Kosten incl. btw\n4-3-2024;Impeller;1012;zelf;€ 148,50',
  ],
])('reads a service log as an owner in %s words it', (locale, text) => {
  expect(parseCsv('service', text, {locale})).toMatchObject({
    recordDrafts: [
      {
        date: '2024-03-04',
        title: 'Impeller',
        engineHours: 1012,
        costCents: 14850,
      },
    ],
    errors: [],
  });
});

it.each([
  [
    'en-GB',
    'Table 1\nDate of purchase,Expense,Type of expense,Paid,Running total\n4 Mar 2024,Club,Marina fees,"€1,250.00","€1,335.00"',
  ],
  [
    'de-DE',
    'Datum,Wofür,Kategorie,Ausgabe,Bezahlt von\n04.03.2024,Club,Hafengebühren,"1.250,00 €",Eigner',
  ],
  [
    'es-ES',
    'Fecha de pago,Concepto,Tipo de gasto,Gasto\n4/03/2024,Club,Amarre,"1.250,00 €"',
  ],
  [
    'fr-FR',
    'Date;Objet;Type de dépense;Montant HT;TVA;Montant TTC\n4 mars 2024;Club;Port;1 041,67 €;208,33 €;1 250,00 €',
  ],
  [
    'it-IT',
    'Data,Causale,Tipo di spesa,Importo €\n04/03/2024,Club,Ormeggio,"€ 1.250,00"',
  ],
  [
    'nl-NL',
    'Datum;Wat;Soort kosten;Bedrag (€);Betaald door\n4-3-2024;Club;Liggeld;1.250,-;eigenaar',
  ],
])('reads an expense sheet as an owner in %s words it', (locale, text) => {
  expect(parseCsv('expense', text, {locale})).toMatchObject({
    recordDrafts: [
      {
        date: '2024-03-04',
        notes: 'Club',
        category: 'mooring',
        amountCents: 125000,
      },
    ],
    errors: [],
  });
});

it.each([
  [
    'en-US',
    'Date,Departed from,Arrived at,Time departed,Time arrived,Fuel added (L)\n6/14/2024,Kiel,Marstal,9:30:00 AM,4:40:00 PM,12.5',
  ],
  [
    'de-DE',
    'Datum;Ablegen;Anlegen;Von;Nach;sm;Getankt (l)\nFr, 14.06.2024;09:30;16:40;Kiel;Marstal;36;12,5',
  ],
  [
    'es-ES',
    'Fecha;Puerto salida;Hora salida;Puerto llegada;Hora llegada;Litros repostados\n14/6/24;Kiel;9:30;Marstal;16:40;12,5',
  ],
  [
    'fr-FR',
    'Date,Port départ,Heure départ,Port arrivée,Heure arrivée,Gasoil (L)\n14/06/2024,Kiel,9h30,Marstal,16h40,"12,5"',
  ],
  [
    'it-IT',
    'Data;Porto partenza;Ora partenza;Porto arrivo;Ora arrivo;Rifornimento (litri)\n14/06/24;Kiel;9.30;Marstal;16.40;12,5',
  ],
  [
    'nl-NL',
    'Datum;Haven van vertrek;Haven van aankomst;Tijd vertrek;Tijd aankomst;Getankt (liter)\n14-6-2024;Kiel;Marstal;9:30;16:40;12,5',
  ],
])('reads a logbook as an owner in %s words it', (locale, text) => {
  expect(parseCsv('trip', text, {locale})).toMatchObject({
    recordDrafts: [
      {
        startAt: expect.stringContaining('2024-06-14T09:30'),
        endAt: expect.stringContaining('2024-06-14T16:40'),
        fromName: 'Kiel',
        toName: 'Marstal',
        fuelUsed: 12.5,
      },
    ],
    errors: [],
  });
});
