import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';

import { readSessionLogs } from '@/storage/sessionLogs';
import { createSampleLogs } from '@dev/sampleLogs';
import { createSessionLog } from '@test/support/factories';
import { pressButton, pressControl } from '@test/support/interactions';
import { deleteOpenLog, renderProfile } from '@test/support/profileDriver';

const jawLog = createSessionLog({ scenarioId: 'jaw', feeling: 3, note: 'Tight today' });
const cheekLog = createSessionLog({
  scenarioId: 'cheeks',
  endedAt: '2027-01-01T03:00:00.000Z',
  utcOffsetMinutes: -480,
});
const JAW_LOG_DAY = 'Friday, January 8, 2027: 1 session';

async function renderHistory(logs = [jawLog, cheekLog]) {
  await renderProfile({ logs });
  await pressButton('See all');
}

async function renderJawLog() {
  await renderHistory();
  await pressButton(/^Jaw Unwind/);
}

describe('History', () => {
  it('leads to the routines when there is no log', async () => {
    await renderHistory([]);

    await pressButton('Browse routines');

    expect(screen.getByRole('tab', { name: 'Routines' })).toBeSelected();
  });

  it('dates a log in its own time zone, under its month and year', async () => {
    await renderHistory();

    expect(screen.getByText('Jan 8 · Hands · Neutral')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'December 2026' })).toBeOnTheScreen();
    expect(screen.getByText('Dec 31 · Hands')).toBeOnTheScreen();
  });

  it('limits the calendar to the months from the oldest log to today', async () => {
    await renderHistory();
    expect(screen.getByRole('button', { name: 'Next month' })).toBeDisabled();

    await pressButton('Previous month');

    expect(screen.getByLabelText('Thursday, December 31, 2026: 1 session')).toBeEnabled();
    expect(screen.getByRole('button', { name: 'Previous month' })).toBeDisabled();
  });

  it('starts the list at the month of the calendar', async () => {
    await renderHistory();

    await pressButton('Previous month');

    expect(screen.getByText('Cheek Refresh')).toBeOnTheScreen();
    expect(screen.queryByText('Jaw Unwind')).toBeNull();
  });

  it.each([JAW_LOG_DAY, 'Show all', 'Previous month'])(
    'filters by a day until "%s" is pressed',
    async (buttonName) => {
      await renderHistory();

      await pressButton(JAW_LOG_DAY);
      expect(screen.getByText('Jaw Unwind')).toBeOnTheScreen();
      expect(screen.queryByText('Cheek Refresh')).toBeNull();

      await pressButton(buttonName);
      expect(screen.getByText('Cheek Refresh')).toBeOnTheScreen();
    },
  );

  it('ends the filter when the last log of its day is deleted', async () => {
    await renderHistory();
    await pressButton(JAW_LOG_DAY);
    await pressButton(/^Jaw Unwind/);

    await deleteOpenLog();

    expect(screen.getByText('Cheek Refresh')).toBeOnTheScreen();
    expect(screen.queryByText('Jaw Unwind')).toBeNull();
  });

  it('mounts only the first rows of a long history', async () => {
    await renderHistory(createSampleLogs(500));

    expect(screen.getAllByText(/ · (Hands|Tool)/).length).toBeLessThan(50);
  });
});

describe('a session log', () => {
  it('shows the time of day in its own time zone', async () => {
    await renderHistory();

    await pressButton(/^Cheek Refresh/);

    expect(screen.getByText('7:00 PM · Session complete')).toBeOnTheScreen();
  });

  it('saves a feeling, and a note exactly as typed', async () => {
    const note = ' 😌 很放松\nすっきり <b>%{name}</b> {{count}} ';
    await renderJawLog();

    await pressControl('radio', 'Very relaxed');
    fireEvent.changeText(screen.getByLabelText('Note'), note);
    await pressButton('Save');

    expect(screen.getByText('Jan 8 · Hands · Very relaxed')).toBeOnTheScreen();
    expect(screen.getByText(note)).toBeOnTheScreen();
    expect(await readSessionLogs()).toEqual([{ ...jawLog, feeling: 5, note }, cheekLog]);
  });

  it('clears the feeling and the note', async () => {
    await renderJawLog();

    await pressButton('Clear');
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('');
    await pressButton('Save');

    expect(await readSessionLogs()).toEqual([{ ...jawLog, feeling: null, note: null }, cheekLog]);
  });

  it('is kept when the deletion is cancelled', async () => {
    await renderJawLog();

    await pressButton('Delete session');
    await pressButton('Cancel');

    expect(await readSessionLogs()).toEqual([jawLog, cheekLog]);
  });

  it('is deleted without a second confirmation for unsaved edits', async () => {
    await renderJawLog();
    await pressControl('radio', 'Relaxed');

    await deleteOpenLog();

    expect(screen.getByRole('heading', { name: 'History' })).toBeOnTheScreen();
    expect(await readSessionLogs()).toEqual([cheekLog]);
  });

  it('reports a failed deletion', async () => {
    await renderJawLog();
    jest.mocked(AsyncStorage.removeItem).mockRejectedValueOnce(new Error('Storage is locked'));

    await deleteOpenLog();

    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t delete this session/);
    expect(await readSessionLogs()).toEqual([jawLog, cheekLog]);
  });
});
