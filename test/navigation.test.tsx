import { screen } from '@testing-library/react-native';

import { en } from '@/i18n/en';
import { renderApp } from '@test/renderApp';
import { createSessionLog } from '@test/support/factories';
import { openTab, pressButton, pressConcurrently } from '@test/support/interactions';
import { renderSubscriberApp } from '@test/support/sessionDriver';

describe('links between a routine and an acupoint', () => {
  it('return to the routine that is already open', async () => {
    await renderApp();
    await pressButton(/^Cheek Refresh/);
    await pressButton(/Press Yingxiang/);
    await pressButton(en.routines.aboutAcupoint);

    await pressButton(/^Cheek Refresh/);
    await pressButton('Back');

    expect(screen.getByRole('tab', { name: 'Routines' })).toBeSelected();
  });

  it('return to the acupoint that is already open', async () => {
    await renderApp();
    await openTab('Acupoints');
    await pressButton(/, BL2, /);
    await pressButton(/^Brow & Eye Break/);
    await pressButton(/Press Cuanzhu/);

    await pressButton(en.routines.aboutAcupoint);
    await pressButton('Back');

    expect(screen.getByRole('tab', { name: 'Acupoints' })).toBeSelected();
  });

  it('open another routine above the acupoint', async () => {
    await renderApp();
    await pressButton(/^Cheek Refresh/);
    await pressButton(/Press Yingxiang/);
    await pressButton(en.routines.aboutAcupoint);

    await pressButton(new RegExp(en.routines.scenarios.morning.title));
    await pressButton('Back');

    expect(screen.getByText(en.acupointTexts.LI20.location)).toBeOnTheScreen();
  });
});

it('returns from the tracking trial through the Paywall to the locked acupoint', async () => {
  await renderApp();
  await openTab('Acupoints');
  await pressButton(/, BL2, /);
  await pressButton('Find it on my face');
  await pressButton(en.subscription.tryTracking);
  await pressButton('Allow camera');

  await pressButton('Close');
  await pressButton('Close');

  expect(screen.getByText(en.acupointTexts.BL2.caution)).toBeOnTheScreen();
});

it('opens one session on a double press of Repeat, and returns to Routines from it', async () => {
  await renderSubscriberApp({ logs: [createSessionLog()] });

  await pressConcurrently(['Repeat', 'Repeat']);
  await pressButton('End session');

  expect(screen.getByRole('tab', { name: 'Routines' })).toBeSelected();
});
