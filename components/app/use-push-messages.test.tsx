import {screen} from '@testing-library/react-native';
import {performAction} from '../../__tests__/support/interactions';
import {renderApp} from '../../__tests__/support/render-app';

it('shows a push message', async () => {
  const services = await renderApp();

  await performAction(() =>
    services.pushGateway.emitMessage({
      title: 'Hullkeep',
      body: 'Backup pauses tonight.',
    }),
  );

  expect(screen.getByText('Backup pauses tonight.')).toBeOnTheScreen();
});
