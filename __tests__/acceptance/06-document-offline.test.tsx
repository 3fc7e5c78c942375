import {screen} from '@testing-library/react-native';
import {openDocument, renderDocument} from '../support/file-interactions';
import {performAction, pressButton} from '../support/interactions';

describe('a PDF that expires in 20 days and was opened once, in airplane mode', () => {
  beforeEach(async () => {
    const {services} = await renderDocument({
      fields: {type: 'insurance', expiryDate: '2027-07-04'},
    });
    await openDocument();
    await pressButton('Close');
    await performAction(() => services.connectivity.setOnline(false));
  });

  it('renders when reopened', async () => {
    await openDocument();

    expect(screen.getByLabelText('PDF document')).toBeVisible();
  });

  it('has an "Expires soon" badge in the list', () => {
    expect(
      screen.getByRole('button', {name: /^Hull and liability/}),
    ).toHaveTextContent(/Expires soon/);
  });
});
