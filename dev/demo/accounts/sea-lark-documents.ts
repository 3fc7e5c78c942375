import type {AccountBuilder} from '../account-builder';
import {buildPage} from './demo-rows';

const POLICY_PAGES = [
  buildPage('Baltic Yacht Mutual', 'Certificate of insurance', {
    'Policy number': 'BY-204-77318',
    Vessel: 'Sea Lark, Hallberg-Rassy 342',
    'Hull ID': 'SE-HRM34187D909',
    'Agreed value': 'EUR 148,000',
    'Third-party liability': 'EUR 10,000,000',
    Excess: 'EUR 750',
    'Annual premium': 'EUR 890.00',
  }),
  buildPage('Baltic Yacht Mutual', 'Scope of cover', {
    'Cruising area': 'Baltic Sea and North Sea',
    Racing: 'Club races only',
    'Salvage and wreck removal': 'Included',
    'Tender and outboard': 'Up to EUR 3,000',
  }),
];
const CERTIFICATE_FRONT = buildPage(
  'Small Craft Register',
  'Boat certificate',
  {
    Registration: 'KI-S 4821',
    Name: 'Sea Lark',
    Type: 'Hallberg-Rassy 342',
    Built: '2009',
    'Length overall': '10.32 m',
    'Home port': 'Kiel',
  },
);
const CERTIFICATE_BACK = buildPage('Small Craft Register', 'Engine', {
  Type: 'Yanmar 3YM30',
  'Serial number': 'E14872',
  Power: '21.3 kW',
});
const WARRANTY_PAGE = buildPage('Harbour Chandlery', 'Warranty', {
  Product: 'Chartplotter, 9 inch',
  'Serial number': 'CP9-0048213',
  Term: '3 years from purchase',
});
const SURVEY_PAGE = buildPage('Fjord Marine Surveys', 'Condition survey', {
  'Hull and deck': 'Sound, low moisture readings',
  'Standing rigging': 'Renew within 3 years',
  Engine: 'Good',
  Seacocks: 'Good',
});

export function addSeaLarkDocuments(
  builder: AccountBuilder,
  boatId: string,
): void {
  builder.addDocument(
    {
      boatId,
      type: 'insurance',
      title: 'Hull and liability',
      issueDate: builder.getDate(-345),
      expiryDate: builder.getDate(20),
    },
    {kind: 'pdf', pages: POLICY_PAGES},
  );
  builder.addDocument(
    {
      boatId,
      type: 'registration',
      title: 'Boat certificate',
      issueDate: builder.getDate(-548),
    },
    {kind: 'scan', page: CERTIFICATE_FRONT},
    {kind: 'scan', page: CERTIFICATE_BACK},
  );
  builder.addDocument(
    {
      boatId,
      type: 'warranty',
      title: 'Chartplotter',
      issueDate: builder.getDate(-410),
      expiryDate: builder.getDate(686),
    },
    {kind: 'pdf', pages: [WARRANTY_PAGE]},
  );
  builder.addDocument(
    {
      boatId,
      type: 'survey',
      title: 'Condition survey',
      issueDate: builder.getDate(-570),
    },
    {kind: 'pdf', pages: [SURVEY_PAGE]},
  );
}
