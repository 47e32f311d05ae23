import { screen } from '@testing-library/react-native';

import { readSessionLogs } from '@/storage/sessionLogs';
import { openTab, pressButton, pressControl } from '@test/support/interactions';
import { deleteOpenLog, installFixedClock } from '@test/support/profileDriver';
import { finishSession, renderSession } from '@test/support/sessionDriver';

async function saveRelaxedSession() {
  installFixedClock();
  await renderSession();
  await finishSession();
  await pressControl('radio', 'Relaxed');
  await pressButton('Save');
}

it("check 7: a session saved with feeling 4 is in Profile's history, and home shows today's date", async () => {
  await saveRelaxedSession();
  expect(await readSessionLogs()).toMatchObject([{ completed: true, feeling: 4 }]);
  expect(screen.getByText('Last session: Jan 9')).toBeOnTheScreen();

  await openTab('Profile');

  expect(screen.getByRole('button', { name: /^Forehead Unwind/ })).toHaveTextContent(
    /Jan 9 · Hands · Relaxed/,
  );
});

it('check 8: after that log is deleted, home shows "No sessions yet"', async () => {
  await saveRelaxedSession();
  await openTab('Profile');

  await pressButton(/^Forehead Unwind/);
  await deleteOpenLog();
  await openTab('Routines');

  expect(screen.getByText('No sessions yet')).toBeOnTheScreen();
});
