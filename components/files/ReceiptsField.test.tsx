import {screen} from '@testing-library/react-native';
import {
  chooseDialogAction,
  performAction,
  pressButton,
} from '../../__tests__/support/interactions';
import {openService} from '../../__tests__/support/maintenance-interactions';
import {buildBoat, buildService} from '../../__tests__/support/record-builders';
import {renderApp} from '../../__tests__/support/render-app';
import {TEST_EMAIL} from '../../__tests__/support/test-account';
import {buildSelectedFile} from '../../__tests__/support/test-files';
import type {FakeServices} from '../../dev/fakes';

let services: FakeServices;

beforeEach(async () => {
  services = await renderApp({
    records: {boat: [buildBoat()], service: [buildService()]},
  });
  await openService('Water pump');
});

async function addReceipt(file = buildSelectedFile('application/pdf')) {
  services.pickers.queueFiles([file]);
  await pressButton('Add receipt');
  await chooseDialogAction(services, 'Choose a file');
}

async function saveAndReopen() {
  await pressButton('Save');
  await pressButton(/^Water pump/);
}

function listFiles() {
  return [
    ...services.fileStorage.listStoredFiles(),
    ...services.server.listFiles(TEST_EMAIL),
  ];
}

it('displays HEIC content named a.jpg before it is saved', async () => {
  await addReceipt(buildSelectedFile('image/heic', {fileName: 'a.jpg'}));
  await pressButton(/^a\.jpg/);

  expect(screen.getByRole('img', {name: 'a.jpg'})).toBeVisible();
});

it('names the accepted types for a file of another type', async () => {
  await addReceipt({fileName: 'Invoice.docx', bytes: new Uint8Array(64)});

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Only PDF, JPEG, PNG and HEIC files can be added.',
  );
});

it('shows the upload progress of a saved receipt', async () => {
  services.fileTransfer.setDelay(4000);
  await addReceipt();
  await saveAndReopen();
  await performAction(() => services.clock.advanceBy(3000));

  expect(screen.getByText('75%')).toBeVisible();
});

it('keeps no file of a receipt that is removed before saving', async () => {
  await addReceipt();
  await pressButton('Remove Invoice.pdf');
  await pressButton('Save');

  expect(listFiles()).toEqual([]);
});

it('keeps a saved receipt when its removal is discarded', async () => {
  await addReceipt();
  await saveAndReopen();
  await pressButton('Remove Invoice.pdf');
  await pressButton('Cancel');
  await chooseDialogAction(services, 'Discard');

  expect(services.fileStorage.listStoredFiles()).toHaveLength(1);
});

it('removes the file from the phone and the server with its service', async () => {
  await addReceipt();
  await saveAndReopen();
  await pressButton('Delete service');
  await chooseDialogAction(services, 'Delete');

  expect(listFiles()).toEqual([]);
});

it('refuses to save while a closed picker still fetches its file', async () => {
  services.pickers.setDefaultSelector(() => new Promise(() => {}));
  await pressButton('Add receipt');
  await chooseDialogAction(services, 'Choose from library');

  await pressButton('Save');

  expect(screen.getByText(/^A file is still being added/)).toBeVisible();
});

it('closes without a question after a cancelled picker', async () => {
  await pressButton('Add receipt');
  await chooseDialogAction(services, 'Choose from library');

  await pressButton('Cancel');

  expect(services.dialogs.getOpenDialog()).toBeNull();
});

describe('while an image is being converted', () => {
  let finishConversion: () => void;

  beforeEach(() => {
    jest.spyOn(services.images, 'convertToJpeg').mockImplementation(
      uri =>
        new Promise(resolve => {
          finishConversion = () => resolve(uri);
        }),
    );
    return addReceipt(buildSelectedFile('image/jpeg'));
  });

  it('refuses to save without it', async () => {
    await pressButton('Save');

    expect(
      screen.getByText('A file is still being added. Save again in a moment.'),
    ).toBeVisible();
  });

  it('leaves no file when the form is cancelled', async () => {
    await pressButton('Cancel');
    await chooseDialogAction(services, 'Discard');
    await performAction(finishConversion);

    expect(listFiles()).toEqual([]);
  });
});
