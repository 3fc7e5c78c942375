import {
  buildReminder,
  buildService,
  ENGINE_ID,
} from '../../__tests__/support/record-builders';
import {removeRecord, upsertRecord} from '../record-changes';
import {
  buildCompletionChanges,
  buildCorrectionChanges,
  buildReopenChanges,
  getNextDue,
  getSuccessorId,
} from './reminder-completion';

const OPTIONS = {
  repeatOrigin: 'dueDate',
  createdAt: '2027-06-14T10:00:00+02:00',
} as const;
const service = buildService({engineId: ENGINE_ID, engineHours: 156.1});
const reminder = buildReminder({
  engineId: ENGINE_ID,
  dueDate: '2027-05-20',
  dueHours: 150,
  repeatMonths: 12,
  repeatHours: 100,
  leadDays: 14,
});
const completedReminder = {
  ...reminder,
  completedDate: '2027-06-14',
  completedByServiceId: service.id,
};
const successor = {
  ...reminder,
  id: getSuccessorId(reminder),
  dueDate: '2028-05-20',
  dueHours: 256.1,
  createdAt: OPTIONS.createdAt,
};
const completion = {reminder: completedReminder, successor};

describe('getNextDue', () => {
  it('clamps to the end of a shorter month', () => {
    const monthlyReminder = buildReminder({
      dueDate: '2027-01-31',
      repeatMonths: 1,
    });

    expect(getNextDue(monthlyReminder, service, 'dueDate').dueDate).toBe(
      '2027-02-28',
    );
  });

  it('counts months from the service date on request', () => {
    expect(getNextDue(reminder, service, 'serviceDate').dueDate).toBe(
      '2028-06-14',
    );
  });

  it('drops a due date that does not repeat', () => {
    expect(
      getNextDue({...reminder, repeatMonths: null}, service, 'dueDate'),
    ).toEqual({
      dueDate: null,
      dueHours: 256.1,
    });
  });
});

describe('getSuccessorId', () => {
  it('does not depend on fields that another device can edit', () => {
    expect(getSuccessorId({...completedReminder, title: 'Oil'})).toBe(
      successor.id,
    );
  });

  it('differs after the reminder was reopened', () => {
    expect(getSuccessorId({...reminder, reopenCount: 1})).not.toBe(
      successor.id,
    );
  });
});

describe('buildCompletionChanges', () => {
  it('completes a repeating reminder and creates its successor', () => {
    expect(buildCompletionChanges(reminder, service, OPTIONS)).toEqual([
      upsertRecord('reminder', completedReminder),
      upsertRecord('reminder', successor),
    ]);
  });

  it('creates no successor for a reminder that does not repeat', () => {
    expect(
      buildCompletionChanges(buildReminder(), service, OPTIONS),
    ).toMatchObject([{record: {completedDate: '2027-06-14'}}]);
  });
});

describe('buildCorrectionChanges', () => {
  const correctedService = {...service, date: '2027-06-10', engineHours: 160};

  it('counts an untouched successor from the corrected hours', () => {
    expect(
      buildCorrectionChanges(completion, service, correctedService),
    ).toContainEqual(upsertRecord('reminder', {...successor, dueHours: 260}));
  });

  it('moves a due date that was counted from the service date', () => {
    const changes = buildCorrectionChanges(
      {...completion, successor: {...successor, dueDate: '2028-06-14'}},
      service,
      correctedService,
    );

    expect(changes[1]).toMatchObject({record: {dueDate: '2028-06-10'}});
  });

  it.each([
    ['edited', {...successor, dueHours: 300}],
    ['deleted', undefined],
  ])(
    'only redates the completion when the successor was %s',
    (_name, storedSuccessor) => {
      expect(
        buildCorrectionChanges(
          {...completion, successor: storedSuccessor},
          service,
          correctedService,
        ),
      ).toEqual([
        upsertRecord('reminder', {
          ...completedReminder,
          completedDate: '2027-06-10',
        }),
      ]);
    },
  );
});

describe('buildReopenChanges', () => {
  const reopenChange = upsertRecord('reminder', {...reminder, reopenCount: 1});

  it('reopens the reminder and removes an untouched successor', () => {
    expect(buildReopenChanges(completion, service)).toEqual([
      reopenChange,
      removeRecord('reminder', successor.id),
    ]);
  });

  it.each([
    ['renamed', {title: 'Oil and filter'}],
    ['rescheduled', {dueDate: '2028-04-01'}],
    ['completed', {completedDate: '2028-05-01'}],
  ])('keeps a successor that was %s', (_name, edits) => {
    expect(
      buildReopenChanges(
        {...completion, successor: {...successor, ...edits}},
        service,
      ),
    ).toEqual([reopenChange]);
  });
});
