import {buildBoatWithEngines} from '../../__tests__/support/boat-with-engines';
import {
  buildReminder,
  ENGINE_ID,
  TODAY,
} from '../../__tests__/support/record-builders';
import type {Reminder} from '../records';
import {buildCopyDrafts, listDistinctJobs} from './copy-reminders';

const source = buildBoatWithEngines(
  {id: ENGINE_ID, hours: 1200},
  {hours: 1180},
);

function copyReminder(
  fields: Partial<Reminder>,
  target = buildBoatWithEngines({hours: 40}),
) {
  return buildCopyDrafts(buildReminder(fields), source, target, TODAY);
}

it("counts the interval from each target engine's hours", () => {
  const drafts = copyReminder(
    {engineId: ENGINE_ID, dueHours: 1250, repeatHours: 150},
    buildBoatWithEngines({hours: 40}, {hours: 55.5}),
  );

  expect(drafts.map(draft => draft.dueHours)).toEqual([190, 205.5]);
});

it('gives a one-off job the same hours left', () => {
  expect(copyReminder({engineId: ENGINE_ID, dueHours: 1250})).toMatchObject([
    {dueHours: 90},
  ]);
});

it('keeps a future due date', () => {
  expect(copyReminder({dueDate: '2027-10-15', repeatMonths: 12})).toMatchObject(
    [{dueDate: '2027-10-15', engineId: null}],
  );
});

it('restarts a repeating job that is overdue', () => {
  expect(copyReminder({dueDate: '2027-05-01', repeatMonths: 12})).toMatchObject(
    [{dueDate: '2028-06-14'}],
  );
});

it('drops the hours for a boat without an engine', () => {
  expect(
    copyReminder(
      {engineId: ENGINE_ID, dueHours: 1250, repeatHours: 150},
      buildBoatWithEngines(),
    ),
  ).toMatchObject([{engineId: null, dueHours: null, repeatHours: null}]);
});

it('skips an hours-only job for a boat without an engine', () => {
  expect(
    copyReminder(
      {engineId: ENGINE_ID, dueDate: null, dueHours: 1250},
      buildBoatWithEngines(),
    ),
  ).toEqual([]);
});

it('lists a job that twin engines share once', () => {
  const reminders = source.engines.map(({engine}) =>
    buildReminder({engineId: engine.id}),
  );

  expect(listDistinctJobs(reminders, source)).toEqual([reminders[0]]);
});
