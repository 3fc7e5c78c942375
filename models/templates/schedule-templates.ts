import type {Translation} from '../../translations';
import {getMakeAndModel} from '../engines/engine-text';
import type {Engine} from '../records';

export type TemplateId = keyof Translation['templates']['names'];

export interface TemplateTask {
  /** Stored in `Reminder.templateTaskId`. The same job has one ID in every template. */
  id: keyof Translation['templates']['tasks'];
  repeatMonths: number;
  repeatHours?: number;
  /** The first due date is printed on the item. */
  hasPrintedDate?: true;
}

export interface ScheduleTemplate {
  id: TemplateId;
  /** The engines that it is for, or null when it is for the boat itself. */
  fuelType: Engine['fuelType'] | null;
  tasks: readonly TemplateTask[];
}

/** Typical intervals. They vary by model, so the user can edit each one. */
export const SCHEDULE_TEMPLATES: readonly ScheduleTemplate[] = [
  {
    id: 'inboardDiesel',
    fuelType: 'diesel',
    tasks: [
      {id: 'engineOil', repeatMonths: 12, repeatHours: 250},
      {id: 'fuelFilters', repeatMonths: 12, repeatHours: 250},
      {id: 'gearOil', repeatMonths: 12, repeatHours: 250},
      {id: 'belts', repeatMonths: 12, repeatHours: 250},
      {id: 'impeller', repeatMonths: 12},
      {id: 'coolant', repeatMonths: 24},
      {id: 'exhaustElbow', repeatMonths: 24, repeatHours: 500},
    ],
  },
  {
    id: 'saildrive',
    fuelType: 'diesel',
    tasks: [
      {id: 'driveOil', repeatMonths: 12, repeatHours: 200},
      {id: 'driveAnodes', repeatMonths: 12},
      {id: 'foldingPropeller', repeatMonths: 12},
      {id: 'saildriveDiaphragm', repeatMonths: 84},
    ],
  },
  {
    id: 'outboard',
    fuelType: 'petrol',
    tasks: [
      {id: 'engineOil', repeatMonths: 12, repeatHours: 100},
      {id: 'gearOil', repeatMonths: 12, repeatHours: 100},
      {id: 'anodesAndFuelFilter', repeatMonths: 12, repeatHours: 100},
      {id: 'impeller', repeatMonths: 36, repeatHours: 300},
      {id: 'sparkPlugs', repeatMonths: 36, repeatHours: 300},
    ],
  },
  {
    id: 'sterndrive',
    fuelType: 'petrol',
    tasks: [
      {id: 'engineOil', repeatMonths: 12, repeatHours: 100},
      {id: 'driveOil', repeatMonths: 12, repeatHours: 100},
      {id: 'fuelFilters', repeatMonths: 12, repeatHours: 100},
      {id: 'bellows', repeatMonths: 12, repeatHours: 100},
      {id: 'sparkPlugs', repeatMonths: 36, repeatHours: 300},
      {id: 'seawaterPump', repeatMonths: 36, repeatHours: 300},
    ],
  },
  {
    id: 'electric',
    fuelType: 'electric',
    tasks: [
      {id: 'storedBattery', repeatMonths: 1},
      {id: 'anodesAndConnectors', repeatMonths: 6},
      {id: 'shaftSeals', repeatMonths: 60},
    ],
  },
  {
    id: 'rig',
    fuelType: null,
    tasks: [
      {id: 'rigInspection', repeatMonths: 12},
      {id: 'winches', repeatMonths: 12},
      {id: 'standingRigging', repeatMonths: 120},
    ],
  },
  {
    id: 'hull',
    fuelType: null,
    tasks: [
      {id: 'antifouling', repeatMonths: 12},
      {id: 'hullAnodes', repeatMonths: 12},
      {id: 'skinFittings', repeatMonths: 12},
      {id: 'seacocks', repeatMonths: 1},
      {id: 'bilgePump', repeatMonths: 1},
    ],
  },
  {
    id: 'safetyGear',
    fuelType: null,
    tasks: [
      {id: 'lifejackets', repeatMonths: 12},
      {id: 'extinguishers', repeatMonths: 12},
      {id: 'liferaft', repeatMonths: 12, hasPrintedDate: true},
      {id: 'epirbTest', repeatMonths: 1},
      {id: 'flares', repeatMonths: 42, hasPrintedDate: true},
    ],
  },
];

const SAILDRIVE_MODELS = /sail ?drive|\bSD ?\d\d\b|\b1[235]0S\b/i;
const STERNDRIVE_MODELS = /mercruiser|stern ?drive|volvo/i;

function suggestEngineTemplateIds(engine: Engine): TemplateId[] {
  const makeAndModel = getMakeAndModel(engine) ?? '';
  switch (engine.fuelType) {
    case 'diesel':
      return SAILDRIVE_MODELS.test(makeAndModel)
        ? ['inboardDiesel', 'saildrive']
        : ['inboardDiesel'];
    case 'petrol':
      return [STERNDRIVE_MODELS.test(makeAndModel) ? 'sterndrive' : 'outboard'];
    case 'electric':
      return ['electric'];
    case 'other':
      return [];
  }
}

export function suggestTemplateIds(engines: readonly Engine[]): TemplateId[] {
  return [
    ...new Set(engines.flatMap(suggestEngineTemplateIds)),
    'hull',
    'safetyGear',
  ];
}
