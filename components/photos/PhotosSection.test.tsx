import {screen} from '@testing-library/react-native';
import {openBoatDetail} from '../../__tests__/support/boat-interactions';
import {addPhotos} from '../../__tests__/support/file-interactions';
import {
  chooseDialogAction,
  performAction,
  pressButton,
} from '../../__tests__/support/interactions';
import {buildBoat, buildPhoto} from '../../__tests__/support/record-builders';
import {renderApp} from '../../__tests__/support/render-app';
import {listStoredRecords} from '../../__tests__/support/stored-records';
import {TEST_EMAIL} from '../../__tests__/support/test-account';
import {buildSelectedFile} from '../../__tests__/support/test-files';
import type {FakeServices} from '../../dev/fakes';
import {sortPhotos} from '../../models/photos/photos';
import {ApiError} from '../../services/api-errors';

const IMAGE = buildSelectedFile('image/jpeg');

let services: FakeServices;

async function renderBoat(photoCount = 0) {
  const photos = Array.from({length: photoCount}, () => buildPhoto());
  services = await renderApp({records: {boat: [buildBoat()], photo: photos}});
  await openBoatDetail();
}

function listPhotos() {
  return sortPhotos(listStoredRecords(services, 'photo'));
}

describe('adding photos', () => {
  beforeEach(() => renderBoat());

  it('scales a camera photo to 2,048 px', async () => {
    services.pickers.queueFiles([IMAGE]);
    await pressButton(/^Add photo/);
    await chooseDialogAction(services, 'Take a photo');

    expect(services.images.listConversions()).toMatchObject([
      {maxEdgePx: 2048},
    ]);
  });

  it('keeps the order of the selection', async () => {
    await addPhotos(
      services,
      [300, 100, 400, 200].map(sizeBytes =>
        buildSelectedFile('image/jpeg', {sizeBytes}),
      ),
    );

    expect(listPhotos().map(photo => photo.sizeBytes)).toEqual([
      300, 100, 400, 200,
    ]);
  });

  it('adds the rest of a selection when one file is refused', async () => {
    await addPhotos(services, [
      {fileName: null, bytes: new Uint8Array()},
      IMAGE,
    ]);

    expect(screen.getByText('1 of 30')).toBeVisible();
  });

  it('refuses PDF content', async () => {
    await addPhotos(services, [buildSelectedFile('application/pdf')]);

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Only JPEG, PNG and HEIC images can be added as photos.',
    );
  });

  it('shows a progress bar', async () => {
    services.fileTransfer.setDelay(4000);
    await addPhotos(services, [IMAGE]);
    await performAction(() => services.clock.advanceBy(1000));

    expect(
      screen.getByRole('progressbar', {name: 'Uploading'}),
    ).toHaveAccessibilityValue({now: 25});
  });

  it('queues a photo offline', async () => {
    await performAction(() => services.connectivity.setOnline(false));
    await addPhotos(services, [IMAGE]);

    expect(screen.getByText('Waiting to upload')).toBeVisible();
  });

  it('retries a failed upload from its icon', async () => {
    services.fileTransfer.setFailure(new ApiError(503, 'unavailable'));
    await addPhotos(services, [IMAGE]);
    services.fileTransfer.setFailure(null);
    await pressButton('Retry uploading Photos');

    expect(services.server.listFiles(TEST_EMAIL)).toHaveLength(1);
  });
});

describe('a boat with 29 photos', () => {
  beforeEach(() => renderBoat(29));

  it('names the limit after one more', async () => {
    await addPhotos(services, [IMAGE]);

    expect(
      screen.getByText('A boat can have 30 photos. Delete one to add another.'),
    ).toBeVisible();
  });

  it('takes one photo from a picker that ignores its limit', async () => {
    jest.spyOn(services.pickers, 'pickImages').mockResolvedValue(
      [IMAGE, IMAGE].map(({bytes}) => ({
        uri: services.fileStorage.writeTemporaryFile(bytes),
        fileName: null,
      })),
    );
    await addPhotos(services, []);

    expect(services.fileStorage.listStoredFiles()).toHaveLength(1);
  });
});

describe('the viewer, opened on the second of three photos', () => {
  let photoIds: string[];

  beforeEach(async () => {
    await renderBoat();
    await addPhotos(services, [IMAGE, IMAGE, IMAGE]);
    photoIds = listPhotos().map(photo => photo.id);
    await pressButton('Photo 2');
  });

  it('shows that photo', () => {
    expect(screen.getByRole('img', {name: 'Photo 2 of 3'})).toBeVisible();
  });

  it('makes it the cover', async () => {
    await pressButton('Make cover');

    expect(listStoredRecords(services, 'boat')).toMatchObject([
      {coverPhotoId: photoIds[1]},
    ]);
  });

  it('shares it under the name of the boat', async () => {
    await pressButton('Share');

    expect(services.sharing.listSharedFiles()).toMatchObject([
      {fileName: 'Sea Lark 2027-06-14.jpg'},
    ]);
  });

  it('deletes it after a confirmation', async () => {
    await pressButton('Delete');
    await chooseDialogAction(services, 'Delete');

    expect(listPhotos().map(photo => photo.id)).toEqual([
      photoIds[0],
      photoIds[2],
    ]);
  });
});
