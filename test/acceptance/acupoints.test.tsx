import { screen } from '@testing-library/react-native';

import { en } from '@/i18n/en';
import { renderApp } from '@test/renderApp';
import { getRowCodes, openAcupoint, openMap, readFavoriteIds } from '@test/support/acupointDriver';
import { openTab, pressButton } from '@test/support/interactions';

it.each([
  [9, 'free'],
  [10, 'subscriber'],
] as const)(
  'check %i: a fourth heart shows the limit for userType %s, and 3 favorites remain',
  async (_checkNumber, userType) => {
    await renderApp({ userType });
    await openTab('Acupoints');
    for (const name of ['Chengjiang', 'Chengqi', 'Cuanzhu', 'Daying']) {
      await pressButton(`Add ${name} to favorites`);
    }

    expect(screen.getByText('Free limit of 3 favorites reached')).toBeOnTheScreen();
    expect(screen.getByText(/Subscriptions don.t raise this limit/)).toBeOnTheScreen();
    expect(await readFavoriteIds()).toEqual(['CV24', 'ST1', 'BL2']);

    await pressButton('Manage favorites');

    expect(screen.getByText('3 of 3')).toBeOnTheScreen();
    expect(getRowCodes()).toEqual(['BL2', 'ST1', 'CV24']);
  },
);

it('check 11: the fourth map card opens the Paywall, and Explore opens that point in full', async () => {
  await renderApp();
  await openMap();
  await pressButton('4. Cuanzhu, BL2, locked');

  expect(screen.getByText(en.subscription.productName)).toBeOnTheScreen();

  await pressButton('Close');
  await openAcupoint('BL2');

  const { name, location, detail, caution } = en.acupointTexts.BL2;
  for (const text of [name, location, detail, '3 presses, 6 seconds each', caution]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});
