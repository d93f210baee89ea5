import { screen } from '@testing-library/react-native';

import { createTestServices } from '../fakes/createTestServices';
import { openTab, pressButtons, renderApp, restartApp, selectOption } from './appDriver';

async function acceptNotice(services = createTestServices()) {
  await renderApp(services);
  await selectOption('I am an adult (18 or older)', 'checkbox');
  await pressButtons('Continue');
}

it('asks for the adult acknowledgement before continuing', async () => {
  await renderApp();

  await pressButtons('Continue');

  expect(screen.getByRole('alert')).toHaveTextContent(/for adults/);
});

it('opens the strategy editor once the notice is accepted', async () => {
  await acceptNotice();

  await openTab('Strategies');
  await pressButtons('New');

  expect(screen.getByRole('heading', { name: 'New strategy' })).toBeOnTheScreen();
});

it('shows 24 hours of trial in Settings once the notice is accepted', async () => {
  await acceptNotice();

  await openTab('Settings');

  expect(screen.getByText('24 h left')).toBeOnTheScreen();
});

it('skips the notice after a restart', async () => {
  await acceptNotice();

  await restartApp();

  expect(screen.getByText('Learn baccarat')).toBeOnTheScreen();
});

it('gives no new trial when the store shows a past purchase', async () => {
  const services = createTestServices();
  await services.billing.setStatus('expired');

  await acceptNotice(services);
  await openTab('Settings');

  expect(screen.getByText('Subscription ended')).toBeOnTheScreen();
});
