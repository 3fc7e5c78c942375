import {screen} from '@testing-library/react-native';
import {fillTextField, pressButton} from '../support/interactions';
import {renderApp} from '../support/render-app';

describe('adding the first boat', () => {
  beforeEach(async () => {
    await renderApp();
    await pressButton('Add your first boat');
    await fillTextField('Name', 'Sea Lark');
    await pressButton('Save');
  });

  it('opens Boat detail with the name', () => {
    expect(screen.getByRole('heading', {name: 'Sea Lark'})).toBeVisible();
  });

  it('lists the boat on Home', async () => {
    await pressButton('Back');

    expect(screen.getByRole('radio', {name: 'Sea Lark'})).toBeVisible();
  });
});
