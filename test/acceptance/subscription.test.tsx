import { screen } from '@testing-library/react-native';

import { renderApp } from '@test/renderApp';
import { openSession } from '@test/support/sessionDriver';
import { PAYWALL_HEADLINE } from '@test/support/subscriptionDriver';

it('check 3: Start guided session opens the Paywall for a free user', async () => {
  await renderApp({ userType: 'free' });
  await openSession();

  expect(screen.getByRole('heading', { name: PAYWALL_HEADLINE })).toBeVisible();
  expect(screen.getByRole('radio', { name: /Yearly/ })).toHaveTextContent(/\$29\.99/);
  expect(screen.getByRole('radio', { name: /Monthly/ })).toHaveTextContent(/\$4\.99/);
  expect(screen.getByText(/Lifetime Plus is no longer sold/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Restore purchases' })).toBeVisible();
});
