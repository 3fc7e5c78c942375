import type {Boat, Document, Expense} from '../../../models/records';

export const BOAT_NAMES = [
  'Albatross',
  'Avocet',
  'Cormorant',
  'Curlew',
  'Dunlin',
  'Eider',
  'Fulmar',
  'Gannet',
  'Godwit',
  'Guillemot',
  'Heron',
  'Kingfisher',
  'Lapwing',
  'Merganser',
  'Osprey',
  'Oystercatcher',
  'Pelican',
  'Petrel',
  'Plover',
  'Puffin',
  'Razorbill',
  'Sandpiper',
  'Shearwater',
  'Skua',
  'Tern',
];

export const BOAT_MODELS: Pick<Boat, 'make' | 'model' | 'lengthM'>[] = [
  {make: 'Bavaria', model: 'Cruiser 37', lengthM: 11.3},
  {make: 'Beneteau', model: 'Oceanis 38', lengthM: 11.5},
  {make: 'Dehler', model: '34', lengthM: 10.7},
  {make: 'Hanse', model: '415', lengthM: 12.4},
];

export const PORT_NAMES = [
  'Ærøskøbing',
  'Eckernförde',
  'Flensburg',
  'Heiligenhafen',
  'Kiel',
  'Laboe',
  'Maasholm',
  'Marstal',
  'Sønderborg',
  'Svendborg',
];

export const TASK_TITLES = {
  engine: [
    'Engine oil and filter',
    'Fuel filters',
    'Replace impeller',
    'Gear oil',
    'Drive belt',
    'Coolant',
    'Air filter',
    'Inspect exhaust elbow',
  ],
  boat: [
    'Replace anodes',
    'Antifouling',
    'Service liferaft',
    'Rig inspection',
    'Service winches',
    'Check seacocks',
    'Check lifejackets',
    'Check fire extinguishers',
    'Gas system test',
    'Test bilge pump',
    'Test batteries',
    'Inspect sails',
  ],
};

export const DOCUMENT_KINDS: Pick<Document, 'type' | 'title'>[] = [
  {type: 'insurance', title: 'Charter insurance'},
  {type: 'registration', title: 'Boat certificate'},
  {type: 'warranty', title: 'Autopilot warranty'},
  {type: 'survey', title: 'Safety survey'},
  {type: 'other', title: 'Berth contract'},
];

export const EXPENSE_KINDS: Pick<Expense, 'category' | 'notes' | 'currency'>[] =
  [
    {category: 'fuel', notes: 'Diesel', currency: 'EUR'},
    {category: 'repair', notes: 'Sail repair', currency: 'EUR'},
    {category: 'maintenance', notes: 'Hull polish', currency: 'EUR'},
    {category: 'mooring', notes: 'Berth fee', currency: 'EUR'},
    {category: 'mooring', notes: 'Harbour dues', currency: 'DKK'},
    {category: 'insurance', notes: 'Premium instalment', currency: 'EUR'},
    {category: 'equipment', notes: 'Mooring lines', currency: 'EUR'},
    {category: 'other', notes: null, currency: 'EUR'},
  ];
