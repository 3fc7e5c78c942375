import {screen} from '@testing-library/react-native';
import {
  openDocument,
  renderDocument,
} from '../../__tests__/support/file-interactions';
import {
  chooseDialogAction,
  openTab,
  performAction,
  pressButton,
} from '../../__tests__/support/interactions';
import {
  buildAttachment,
  buildBoat,
  buildDocument,
} from '../../__tests__/support/record-builders';
import {
  launchApp,
  renderApp,
  terminateApp,
} from '../../__tests__/support/render-app';
import {listStoredRecords} from '../../__tests__/support/stored-records';
import {createOfflineServices} from '../../__tests__/support/test-files';
import {createFakeServices, type FakeServices} from '../../dev/fakes';
import {ConnectionError} from '../../services/api-errors';

describe('a PDF titled "Försäkring Ø 100%"', () => {
  let services: FakeServices;

  beforeEach(async () => {
    ({services} = await renderDocument({
      fields: {title: 'Försäkring Ø 100%', expiryDate: '2027-07-04'},
    }));
    await pressButton(/^Försäkring Ø 100%/);
  });

  it('opens with its page count', () => {
    expect(screen.getByText('Page 1 of 1')).toBeVisible();
  });

  it('says when it expires', () => {
    expect(screen.getByText('Expires in 20 days.')).toBeVisible();
  });

  it('is shared under that name', async () => {
    await pressButton('Share');

    expect(services.sharing.listSharedFiles()).toMatchObject([
      {fileName: 'Försäkring Ø 100%.pdf', mime: 'application/pdf'},
    ]);
  });

  it('opens one share sheet after a double tap', async () => {
    const shareFiles = jest
      .spyOn(services.sharing, 'shareFiles')
      .mockReturnValue(new Promise(() => {}));

    await pressButton('Share');
    await pressButton('Share');

    expect(shareFiles).toHaveBeenCalledTimes(1);
  });

  it('is deleted with its page and file after a confirmation', async () => {
    await pressButton('Delete');
    await chooseDialogAction(services, 'Delete');

    expect([
      ...listStoredRecords(services, 'document'),
      ...listStoredRecords(services, 'attachment'),
      ...services.fileStorage.listStoredFiles(),
    ]).toEqual([]);
  });
});

it('shares all pages of a scan at once', async () => {
  const {services} = await renderDocument({
    pageTypes: ['image/jpeg', 'image/jpeg'],
  });
  await openDocument();
  await pressButton('Share');

  expect(services.sharing.listSharedFiles()).toMatchObject([
    {fileName: 'Hull and liability (1).jpg'},
    {fileName: 'Hull and liability (2).jpg'},
  ]);
});

it('does not share a scan until its last page has downloaded', async () => {
  const services = createFakeServices();
  services.fileTransfer.setDelay(4000);
  await renderDocument({services, pageTypes: Array(3).fill('image/jpeg')});
  await performAction(() => services.clock.advanceBy(4000));
  await openDocument();

  expect(screen.getByRole('button', {name: 'Share'})).toBeDisabled();
});

it('turns to the next page of a scan', async () => {
  await renderDocument({pageTypes: ['image/jpeg', 'image/jpeg']});
  await openDocument();
  await pressButton('Next');

  expect(screen.getByText('Page 2 of 2')).toBeVisible();
});

it('opens a document offline after the document directory has moved', async () => {
  const {services} = await renderDocument();
  await terminateApp();
  services.connectivity.setOnline(false);
  services.fileStorage.setDocumentDirectory('/new-container');
  await launchApp(services);
  await openTab('Documents');
  await openDocument();

  expect(screen.getByLabelText('PDF document')).toBeVisible();
});

it('shows the progress of a download', async () => {
  const services = createFakeServices();
  services.fileTransfer.setDelay(4000);
  await renderDocument({services});
  await openDocument();
  await performAction(() => services.clock.advanceBy(2000));

  expect(
    screen.getByRole('progressbar', {name: 'Downloading'}),
  ).toHaveAccessibilityValue({now: 50});
});

it('says offline that a document is not on the phone', async () => {
  await renderDocument({services: createOfflineServices()});
  await openDocument();

  expect(
    screen.getByText('It downloads as soon as you’re back online.'),
  ).toBeVisible();
});

it('retries a failed download on request', async () => {
  const services = createFakeServices();
  services.fileTransfer.setFailure(new ConnectionError('Interrupted'));
  await renderDocument({services});
  await openDocument();
  services.fileTransfer.setFailure(null);
  await pressButton('Try again');

  expect(screen.getByLabelText('PDF document')).toBeVisible();
});

it('says that the other phone has not uploaded a page', async () => {
  const document = buildDocument();
  const page = buildAttachment({ownerType: 'document', ownerId: document.id});
  await renderApp({
    records: {boat: [buildBoat()], document: [document], attachment: [page]},
  });
  await openTab('Documents');
  await openDocument();

  expect(screen.getByText('Still on your other device')).toBeVisible();
});

describe('a damaged local file', () => {
  let services: FakeServices;

  beforeEach(async () => {
    ({services} = await renderDocument());
    const {fileStorage} = services;
    for (const path of fileStorage.listStoredFiles()) {
      fileStorage.writeBytes(fileStorage.resolveUri(path), new Uint8Array(8));
    }
    await openDocument();
  });

  it('is reported', () => {
    expect(screen.getByText('Can’t show this file')).toBeVisible();
  });

  it('can still be shared when downloading it again fails', async () => {
    services.fileTransfer.setFailure(new ConnectionError('Interrupted'));
    await pressButton('Download again');

    expect(screen.getByRole('button', {name: 'Share'})).toBeEnabled();
  });

  it('can be downloaded again', async () => {
    await pressButton('Download again');

    expect(screen.getByLabelText('PDF document')).toBeVisible();
  });
});
