import {screen} from '@testing-library/react-native';
import {
  openDocument,
  renderDocument,
} from '../../__tests__/support/file-interactions';
import {
  chooseDialogAction,
  fillDateField,
  fillTextField,
  openTab,
  pressButton,
} from '../../__tests__/support/interactions';
import {buildBoat} from '../../__tests__/support/record-builders';
import {renderApp} from '../../__tests__/support/render-app';
import {listStoredRecords} from '../../__tests__/support/stored-records';
import {buildSelectedFile} from '../../__tests__/support/test-files';
import type {FakeServices} from '../../dev/fakes';
import {ApiError} from '../../services/api-errors';

let services: FakeServices;

function addPdf() {
  services.pickers.queueFiles([
    buildSelectedFile('application/pdf', {fileName: 'Policy 2027.pdf'}),
  ]);
  return pressButton('PDF or file');
}

describe('a new document', () => {
  beforeEach(async () => {
    services = await renderApp({records: {boat: [buildBoat()]}});
    await openTab('Documents');
    await pressButton('Add document');
  });

  it('takes its title from the file name', async () => {
    await addPdf();
    await pressButton('Save');

    expect(listStoredRecords(services, 'document')).toMatchObject([
      {title: 'Policy 2027'},
    ]);
  });

  it('keeps a typed title when a file is added', async () => {
    await fillTextField('Title', 'Hull cover');
    await addPdf();

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Hull cover');
  });

  it('needs a page', async () => {
    await pressButton('Save');

    expect(screen.getByText('Add a PDF, a photo or a scan.')).toBeVisible();
  });

  it('cannot expire before it is issued', async () => {
    await fillDateField('Issued', '2027-06-01');
    await fillDateField('Expires', '2027-05-31');
    await pressButton('Save');

    expect(
      screen.getByText('Choose a date on or after the issue date.'),
    ).toBeVisible();
  });

  it('takes a scan of several pages', async () => {
    services.pickers.queueFiles([buildSelectedFile('image/jpeg')]);
    services.pickers.queueFiles([buildSelectedFile('image/jpeg')]);
    await pressButton('Scan');
    await chooseDialogAction(services, 'Scan next page');

    expect(screen.getByRole('button', {name: 'Page 2'})).toBeVisible();
  });

  it('leads to the system settings when the camera is denied', async () => {
    services.pickers.queueError('cameraDenied');
    await pressButton('Scan');
    await pressButton('Open Settings');

    expect(services.lifecycle.getSettingsOpenCount()).toBe(1);
  });

  it('leaves no file when cancelled', async () => {
    await addPdf();
    await pressButton('Cancel');
    await chooseDialogAction(services, 'Discard');

    expect(services.fileStorage.listStoredFiles()).toEqual([]);
  });

  it('has one page after a failed save is repeated', async () => {
    await addPdf();
    services.storage.setWriteFailure(true);
    await pressButton('Save');
    services.storage.setWriteFailure(false);
    await pressButton('Save');

    expect(listStoredRecords(services, 'attachment')).toMatchObject([
      {storageKey: expect.any(String)},
    ]);
  });

  it('shows in the list why the server refused its file', async () => {
    services.fileTransfer.setFailure(new ApiError(413, 'quota_exceeded'));
    await addPdf();
    await pressButton('Save');

    expect(
      screen.getByText('Not backed up: your account’s storage is full.'),
    ).toBeVisible();
  });
});

it('makes a page that is moved to the front the first page', async () => {
  const scan = await renderDocument({pageTypes: ['image/jpeg', 'image/jpeg']});
  await openDocument();
  await pressButton('Edit');
  await pressButton('Move page 2 earlier');
  await pressButton('Save');

  expect(listStoredRecords(scan.services, 'document')).toMatchObject([
    {attachmentId: scan.pages[1]?.id},
  ]);
});

describe('a renewed document', () => {
  beforeEach(async () => {
    ({services} = await renderDocument({fields: {expiryDate: '2027-07-04'}}));
    await openDocument();
    await pressButton('Renew');
    await addPdf();
    await pressButton('Save');
  });

  it('is followed by one that expires a year later', () => {
    expect(screen.getByText('Until 4 Jul 2028')).toBeVisible();
  });

  it('has no badge', () => {
    expect(screen.getByRole('button', {name: /renewed/})).not.toHaveTextContent(
      /Expires soon/,
    );
  });

  it('has no alerts', () => {
    expect(
      services.notifications
        .listScheduled()
        .map(({notification}) => notification.id),
    ).toEqual(['alerts-2028-06-04', 'alerts-2028-07-04']);
  });

  it('stays readable', async () => {
    await pressButton(/renewed/);

    expect(screen.getByLabelText('PDF document')).toBeVisible();
  });
});
