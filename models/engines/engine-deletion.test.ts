import {
  buildReading,
  buildReminder,
  ENGINE_ID,
} from '../../__tests__/support/record-builders';
import {generateId} from '../../dev/fakes/generate-id';
import {planEngineDeletion} from './engine-deletion';

const ENGINE_REMOVAL = {operation: 'remove', type: 'engine', id: ENGINE_ID};
const HOURS_ONLY = {engineId: ENGINE_ID, dueDate: null, dueHours: 150};

describe('planEngineDeletion', () => {
  it('removes a reminder that is due by hours only', () => {
    const reminder = buildReminder(HOURS_ONLY);

    expect(planEngineDeletion(ENGINE_ID, [reminder], []).changes).toEqual([
      {operation: 'remove', type: 'reminder', id: reminder.id},
      ENGINE_REMOVAL,
    ]);
  });

  it('keeps a reminder with a due date, without its hours', () => {
    const reminder = buildReminder({
      ...HOURS_ONLY,
      dueDate: '2027-09-01',
      repeatHours: 150,
    });

    expect(planEngineDeletion(ENGINE_ID, [reminder], []).changes).toMatchObject(
      [
        {
          record: {
            engineId: null,
            dueDate: '2027-09-01',
            dueHours: null,
            repeatHours: null,
          },
        },
        ENGINE_REMOVAL,
      ],
    );
  });

  it('does not change a completed reminder', () => {
    const reminder = buildReminder({
      ...HOURS_ONLY,
      completedDate: '2027-05-01',
    });

    expect(planEngineDeletion(ENGINE_ID, [reminder], []).changes).toEqual([
      ENGINE_REMOVAL,
    ]);
  });

  it("removes the engine's readings", () => {
    const reading = buildReading();

    expect(planEngineDeletion(ENGINE_ID, [], [reading]).changes).toEqual([
      {operation: 'remove', type: 'engineHoursReading', id: reading.id},
      ENGINE_REMOVAL,
    ]);
  });

  it("does not change another engine's records", () => {
    const engineId = generateId();

    const {changes} = planEngineDeletion(
      ENGINE_ID,
      [buildReminder({...HOURS_ONLY, engineId})],
      [buildReading({engineId})],
    );

    expect(changes).toEqual([ENGINE_REMOVAL]);
  });
});
