import type {Expense, ServiceRecord} from '../records';
import type {Aliases} from './aliases';

export const CATEGORY_ALIASES: Record<Expense['category'], Aliases> = {
  fuel: {
    en: 'Fuel|Diesel|Petrol|Gas|Gasoline',
    de: 'Kraftstoff|Treibstoff|Benzin|Sprit|Tanken',
    es: 'Combustible|Gasoil|Gasóleo|Gasolina',
    fr: 'Carburant|Gazole|Essence',
    it: 'Carburante|Gasolio|Benzina',
    nl: 'Brandstof|Benzine',
  },
  mooring: {
    en: 'Mooring|Moorings|Mooring fees|Moorage|Berth|Berthing|Marina|Slip|Dockage|Harbour dues|Marina fees|Slip fees|Harbour fees',
    de: 'Liegeplatz|Liegegebühr|Liegegeld|Hafengebühr|Hafengeld|Hafen|Hafengebühren|Liegegebühren',
    es: 'Amarre|Atraque|Puerto',
    fr: 'Place de port|Amarrage|Mouillage|Port',
    it: 'Ormeggio|Posto barca|Porto',
    nl: 'Ligplaats|Liggeld|Havengeld|Haven',
  },
  maintenance: {
    en: 'Maintenance|Service|Servicing|Upkeep',
    de: 'Wartung|Instandhaltung|Pflege',
    es: 'Mantenimiento',
    fr: 'Entretien',
    it: 'Manutenzione',
    nl: 'Onderhoud',
  },
  repair: {
    en: 'Repair|Repairs',
    de: 'Reparatur|Reparaturen',
    es: 'Reparación|Reparaciones',
    fr: 'Réparation|Réparations',
    it: 'Riparazione|Riparazioni',
    nl: 'Reparatie|Reparaties',
  },
  equipment: {
    en: 'Equipment|Gear|Accessories',
    de: 'Ausrüstung|Ausstattung|Zubehör',
    es: 'Equipamiento|Equipo|Accesorios',
    fr: 'Équipement|Matériel|Accastillage',
    it: 'Attrezzatura|Attrezzature|Equipaggiamento|Dotazioni|Accessori',
    nl: 'Uitrusting|Accessoires',
  },
  insurance: {
    en: 'Insurance',
    de: 'Versicherung|Versicherungen',
    es: 'Seguro|Seguros',
    fr: 'Assurance|Assurances',
    it: 'Assicurazione',
    nl: 'Verzekering|Verzekeringen',
  },
  other: {
    en: 'Other|Others|Miscellaneous|Misc',
    de: 'Sonstiges|Sonstige|Andere|Diverses',
    es: 'Otros|Otro|Varios',
    fr: 'Autre|Autres|Divers',
    it: 'Altro|Varie',
    nl: 'Overig|Overige|Anders|Diversen',
  },
};

export const KIND_ALIASES: Record<ServiceRecord['kind'], Aliases> = {
  routine: {
    en: 'Routine|Maintenance|Service|Scheduled',
    de: 'Wartung|Routine|Pflege',
    es: 'Mantenimiento|Rutina|Rutinario',
    fr: 'Entretien|Entretien courant',
    it: 'Manutenzione|Ordinaria|Tagliando',
    nl: 'Onderhoud|Periodiek',
  },
  repair: CATEGORY_ALIASES.repair,
  inspection: {
    en: 'Inspection|Check|Survey',
    de: 'Inspektion|Prüfung|Kontrolle',
    es: 'Inspección|Revisión',
    fr: 'Inspection|Contrôle|Expertise',
    it: 'Ispezione|Controllo|Perizia',
    nl: 'Inspectie|Keuring',
  },
};

export const DELETED_ENGINE_NAME: Aliases = {
  en: 'Former engine',
  de: 'Früherer Motor',
  es: 'Motor anterior',
  fr: 'Ancien moteur',
  it: 'Motore precedente',
  nl: 'Vorige motor',
};
