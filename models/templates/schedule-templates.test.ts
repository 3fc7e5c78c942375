import {buildEngine} from '../../__tests__/support/record-builders';
import {suggestTemplateIds} from './schedule-templates';

it.each([
  [{fuelType: 'diesel', make: 'Beta', model: '50'}, ['inboardDiesel']],
  [
    {fuelType: 'diesel', make: 'Yanmar', model: '3YM30 SD25'},
    ['inboardDiesel', 'saildrive'],
  ],
  [{fuelType: 'petrol', make: 'Yamaha', model: 'F150'}, ['outboard']],
  [{fuelType: 'petrol', make: 'MerCruiser', model: '6.2L'}, ['sterndrive']],
  [{fuelType: 'electric', make: null, model: null}, ['electric']],
  [{fuelType: 'other', make: null, model: null}, []],
] as const)(
  'suggests templates for %j',
  (engineFields, expectedEngineTemplateIds) => {
    expect(suggestTemplateIds([buildEngine(engineFields)])).toEqual([
      ...expectedEngineTemplateIds,
      'hull',
      'safetyGear',
    ]);
  },
);
