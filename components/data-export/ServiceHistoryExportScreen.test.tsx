import {screen} from '@testing-library/react-native';
import {openBoatDetail} from '../../__tests__/support/boat-interactions';
import {openBoatTool} from '../../__tests__/support/export-screens';
import {
  flushPendingWork,
  performAction,
  pressButton,
  pressControl,
} from '../../__tests__/support/interactions';
import {
  BOAT_ID,
  buildAttachment,
  buildBoat,
  buildService,
} from '../../__tests__/support/record-builders';
import {renderApp} from '../../__tests__/support/render-app';
import {openTestAccount} from '../../__tests__/support/test-account';
import {createFakeServices} from '../../dev/fakes';
import {deleteBoat} from '../../store/boats/boat-thunks';
import {SYNC_DELAY_MS} from '../../store/sync/sync-task';

describe('service history', () => {
  it('shows the PDF and shares it under the boat’s name', async () => {
    const services = await openBoatTool(/^Service history PDF/);

    await pressButton('Create PDF');
    await pressButton('Share PDF');

    expect(screen.getByLabelText('PDF document')).toBeOnTheScreen();
    expect(services.sharing.listSharedFiles()).toMatchObject([
      {
        fileName: 'Sea Lark service history 2027-06-14.pdf',
        mime: 'application/pdf',
      },
    ]);
  });

  it('has costs only after they are switched on', async () => {
    const services = await openBoatTool(/^Service history PDF/);
    await pressButton('Create PDF');

    await pressButton('Change');
    await pressControl('switch', 'Costs');
    await pressButton('Create PDF');

    expect(
      services.printing
        .listPrintedDocuments()
        .map(({html}) => html.includes('€240.00')),
    ).toEqual([false, true]);
  });

  it('names a receipt that the PDF does not show', async () => {
    await openBoatTool(/^Service history PDF/);
    await pressControl('switch', 'Receipt images');
    await pressButton('Create PDF');

    await pressButton('Details');

    expect(screen.getByText('Receipt for Water pump')).toBeOnTheScreen();
  });

  it('states the image limit before it applies', async () => {
    const service = buildService();
    const attachment = Array.from({length: 61}, () =>
      buildAttachment({
        ownerType: 'service',
        ownerId: service.id,
        mime: 'image/jpeg',
      }),
    );
    await renderApp({
      records: {boat: [buildBoat()], service: [service], attachment},
    });
    await openBoatDetail();
    await pressButton(/^Service history PDF/);

    await pressControl('switch', 'Receipt images');

    expect(screen.getByText(/newest 60 receipt images/)).toBeOnTheScreen();
  });

  it('says so when another phone deletes the boat', async () => {
    const {server} = await openBoatTool(/^Service history PDF/);
    const otherPhone = await openTestAccount({
      services: createFakeServices({server}),
    });
    await flushPendingWork();

    await otherPhone.store.dispatch(deleteBoat(BOAT_ID));
    await performAction(() =>
      otherPhone.services.clock.advanceBy(SYNC_DELAY_MS),
    );

    expect(screen.getByText('Boat deleted')).toBeOnTheScreen();
  });

  it('offers to share a PDF that it cannot display', async () => {
    const {fileStorage, printing} = await openBoatTool(/^Service history PDF/);
    jest
      .spyOn(printing, 'printToPdf')
      .mockResolvedValue(fileStorage.writeTemporaryFile(new Uint8Array(8)));

    await pressButton('Create PDF');

    expect(screen.getByText(/^It can’t be shown here/)).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Share PDF'})).toBeEnabled();
  });

  it('says that printing failed', async () => {
    const services = await openBoatTool(/^Service history PDF/);
    jest
      .spyOn(services.printing, 'printToPdf')
      .mockRejectedValue(new Error('Rendering failed'));

    await pressButton('Create PDF');

    expect(screen.getByRole('alert')).toHaveTextContent(
      /^The export didn’t finish/,
    );
  });
});
