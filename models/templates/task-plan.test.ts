import {buildBoatWithEngines} from '../../__tests__/support/boat-with-engines';
import {TODAY} from '../../__tests__/support/record-builders';
import type {BoatWithEngines} from './reminder-drafts';
import {buildTaskDrafts, createTaskPlans, type TaskPlan} from './task-plan';

function buildDrafts(
  taskId: TaskPlan['taskId'],
  boat: BoatWithEngines,
  referenceDate: string | null = null,
) {
  const plan = createTaskPlans().find(candidate => candidate.taskId === taskId);
  return buildTaskDrafts({...plan, referenceDate}, 'Title', boat, TODAY);
}

it('counts twin engines from their own hours', () => {
  expect(
    buildDrafts(
      'engineOil',
      buildBoatWithEngines({hours: 510.2}, {hours: 498.7}),
    ),
  ).toMatchObject([{dueHours: 760.2}, {dueHours: 748.7}]);
});

it("leaves a diesel job off the tender's outboard", () => {
  const boat = buildBoatWithEngines({fuelType: 'petrol'}, {fuelType: 'diesel'});

  expect(buildDrafts('coolant', boat)).toMatchObject([
    {engineId: boat.engines[1].engine.id},
  ]);
});

it('uses only the date for a boat without an engine', () => {
  expect(buildDrafts('engineOil', buildBoatWithEngines())).toMatchObject([
    {engineId: null, dueDate: '2028-06-14', dueHours: null, repeatHours: null},
  ]);
});

it('uses a printed date as the first due date', () => {
  expect(
    buildDrafts('flares', buildBoatWithEngines(), '2028-02-29'),
  ).toMatchObject([{dueDate: '2028-02-29'}]);
});

it.each([
  ['between readings', '2027-05-15', 390],
  ['before every reading', '2026-01-01', 350],
])(
  'counts hours from a date last done %s',
  (_name, lastDoneDate, expectedDueHours) => {
    const boat = buildBoatWithEngines({hours: 100, hoursDate: '2027-04-01'});
    const [engine] = boat.engines;
    engine.readings.push(
      {...engine.readings[0], date: '2027-05-01', hours: 140},
      {...engine.readings[0], date: '2027-06-01', hours: 180},
    );
    engine.currentHours = 180;

    expect(buildDrafts('engineOil', boat, lastDoneDate)).toMatchObject([
      {dueHours: expectedDueHours},
    ]);
  },
);
