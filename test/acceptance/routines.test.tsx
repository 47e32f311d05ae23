import { screen } from '@testing-library/react-native';

import { renderApp } from '@test/renderApp';
import { pressButton, pressControl } from '@test/support/interactions';

it('check 1: a fresh install shows 7 routine cards and "No sessions yet"', async () => {
  await renderApp({ userType: 'free', settings: { disclaimerAccepted: false } });

  await pressButton('I understand');

  expect(screen.getAllByRole('button', { name: /· \d min$/ })).toHaveLength(7);
  expect(screen.getByText('No sessions yet')).toBeOnTheScreen();
});

it('check 2: a free user who selects Tool sees the steps by phase and the preparation', async () => {
  await renderApp({ userType: 'free' });

  await pressButton(/^Cheek Refresh/);
  await pressControl('radio', 'Tool');

  const expectedTitles = [
    '1 · Warm-up',
    'Spread the oil',
    'Upper cheek glide',
    '2 · Facial care',
    'Lower cheek, left',
    'Lower cheek, right',
    'Cheekbone sweep, left',
    'Cheekbone sweep, right',
    '3 · Finishing acupressure',
    'Press Yingxiang',
    'Press Juliao',
    'Press Quanliao',
  ];
  const titleElements = screen.getAllByText(new RegExp(expectedTitles.join('|')));
  expect(titleElements.flatMap(({ children }) => children)).toEqual(expectedTitles);
  expect(screen.getAllByText('6 reps · Tool')).toHaveLength(4);
  expect(screen.getByText('Facial oil')).toBeOnTheScreen();
  expect(screen.getByText('Clean, unchipped tool')).toBeOnTheScreen();
});

it('check 12: a French device shows the interface in English', async () => {
  await renderApp({ deviceLanguage: 'fr-FR' });

  expect(screen.getByRole('heading', { name: 'Routines' })).toBeOnTheScreen();
  expect(screen.getByText('Brow & Eye Break')).toBeOnTheScreen();
});
