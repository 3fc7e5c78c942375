import {screen} from '@testing-library/react-native';
import {openBoatDetail} from '../support/boat-interactions';
import {addPhotos} from '../support/file-interactions';
import {buildBoat} from '../support/record-builders';
import {renderApp} from '../support/render-app';
import {buildSelectedFile, MEGABYTE} from '../support/test-files';

describe('adding a 25 MB image', () => {
  beforeEach(async () => {
    const services = await renderApp({records: {boat: [buildBoat()]}});
    await openBoatDetail();
    await addPhotos(services, [
      buildSelectedFile('image/jpeg', {sizeBytes: 25 * MEGABYTE}),
    ]);
  });

  it('shows a message that names the 20 MB limit', () => {
    expect(screen.getByRole('alert')).toHaveTextContent(
      'This file is larger than the 20 MB limit.',
    );
  });

  it('adds no photo', () => {
    expect(screen.getByText('0 of 30')).toBeVisible();
  });
});
