import {screen} from '@testing-library/react-native';
import type {FakeServices} from '../../dev/fakes';
import {RECORD_TYPES} from '../../models/records';
import {LAUNCH_RECONCILIATION_DELAY_MS} from '../../store/notifications/notifications-task';
import {openBoatDetail} from '../support/boat-interactions';
import {
  chooseDialogAction,
  performAction,
  pressButton,
} from '../support/interactions';
import {
  buildAttachment,
  buildBoat,
  buildDocument,
  buildExpense,
  buildReminder,
} from '../support/record-builders';
import {renderApp} from '../support/render-app';
import {listStoredRecords} from '../support/stored-records';

describe('deleting a boat with 2 reminders, 1 document and 3 expenses', () => {
  let services: FakeServices;

  beforeEach(async () => {
    const document = buildDocument({expiryDate: '2027-12-01'});
    services = await renderApp({
      records: {
        boat: [buildBoat()],
        reminder: [
          buildReminder({dueDate: '2027-08-01'}),
          buildReminder({dueDate: '2027-09-01'}),
        ],
        document: [document],
        attachment: [
          buildAttachment({
            id: document.attachmentId,
            ownerType: 'document',
            ownerId: document.id,
          }),
        ],
        expense: [buildExpense(), buildExpense(), buildExpense()],
      },
    });
    await performAction(() =>
      services.clock.advanceBy(LAUNCH_RECONCILIATION_DELAY_MS),
    );
    await openBoatDetail();
    await pressButton('Delete boat');
  });

  it('warns with the record counts', () => {
    expect(services.dialogs.getOpenDialog()?.message).toContain(
      '2 reminders\n1 document\n3 expenses',
    );
  });

  it('removes all linked records', async () => {
    await chooseDialogAction(services, 'Delete');

    expect(
      RECORD_TYPES.flatMap(type => listStoredRecords(services, type)),
    ).toEqual([]);
  });

  it('cancels all scheduled notifications', async () => {
    expect(services.notifications.listScheduled()).toHaveLength(6);

    await chooseDialogAction(services, 'Delete');

    expect(services.notifications.listScheduled()).toEqual([]);
  });

  it('returns to the empty boat list', async () => {
    await chooseDialogAction(services, 'Delete');

    expect(screen.getByRole('heading', {name: 'No boat yet'})).toBeVisible();
  });
});
