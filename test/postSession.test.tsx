import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';

import { readSessionLogs } from '@/storage/sessionLogs';
import { pressHardwareBack } from '@test/support/backHandler';
import { pressButton, pressControl } from '@test/support/interactions';
import {
  advanceSession,
  endSession,
  finishSession,
  FIRST_STEP_MS,
  renderSession,
} from '@test/support/sessionDriver';
import { failNextStorageWrite } from '@test/support/storageFailures';

const NOTE = '下巴放松了。すっきり';
const DISCARD_TITLE = 'Discard what you entered?';

async function renderPostSession() {
  await renderSession();
  await advanceSession(FIRST_STEP_MS);
  await endSession();
}

function typeNote(note: string) {
  fireEvent.changeText(screen.getByLabelText('Note'), note);
}

function getRoutinesHeading() {
  return screen.getByRole('heading', { name: 'Routines' });
}

describe('summary', () => {
  it('has the completed title when the user reached the end', async () => {
    await renderSession();
    await finishSession();

    expect(screen.getByRole('heading', { name: 'Session complete' })).toBeOnTheScreen();
  });

  it('shows the scenario, duration, steps and method of a session that ended early', async () => {
    await renderPostSession();

    expect(screen.getByRole('heading', { name: 'Session ended early' })).toBeOnTheScreen();
    expect(screen.getByText('Forehead Unwind')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Duration: 0:2\d$/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Steps: 1 / 7')).toBeOnTheScreen();
    expect(screen.getByLabelText('Method: Hands')).toBeOnTheScreen();
  });
});

describe('feedback form', () => {
  beforeEach(renderPostSession);

  it('adds the feeling and note to the log on Save and returns to Routines', async () => {
    await pressControl('radio', 'Relaxed');
    typeNote(NOTE);
    await pressButton('Save');

    expect(await readSessionLogs()).toMatchObject([{ feeling: 4, note: NOTE }]);
    expect(getRoutinesHeading()).toBeOnTheScreen();
  });

  it('stores null for a deselected feeling and a whitespace-only note', async () => {
    await pressControl('radio', 'Neutral');
    await pressControl('radio', 'Neutral');
    typeNote(' \n');
    await pressButton('Save');

    expect(await readSessionLogs()).toMatchObject([{ feeling: null, note: null }]);
  });

  it('writes a missing log without the feeling on Skip and returns to Routines', async () => {
    await AsyncStorage.clear();
    await pressControl('radio', 'Relaxed');
    await pressButton('Skip');

    expect(await readSessionLogs()).toMatchObject([{ stepsCompleted: 1, feeling: null }]);
    expect(getRoutinesHeading()).toBeOnTheScreen();
  });

  it('shows the advice on when to stop only for the two uncomfortable feelings', async () => {
    for (const feeling of ['Uncomfortable', 'Slightly uncomfortable']) {
      await pressControl('radio', feeling);
      expect(screen.getByText(/^Stop if you notice pain/)).toBeOnTheScreen();
    }

    await pressControl('radio', 'Neutral');
    expect(screen.queryByText(/^Stop if you notice pain/)).toBeNull();
  });

  it('sets neither value nor maxLength on the note input', () => {
    typeNote(NOTE);

    expect(screen.getByLabelText('Note')).not.toHaveProp('value');
    expect(screen.getByLabelText('Note')).not.toHaveProp('maxLength');
  });

  it('counts code points and disables Save above 500', () => {
    typeNote('😌'.repeat(500));
    expect(screen.getByText('500 / 500')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();

    typeNote('😌'.repeat(501));
    expect(screen.getByText('Shorten your note.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('keeps the note after a failed save and writes it on the next Save', async () => {
    typeNote(NOTE);
    failNextStorageWrite();
    await pressButton('Save');
    expect(screen.getByRole('alert')).toHaveTextContent(/save to this phone/);
    expect(screen.getByLabelText('Note')).toHaveDisplayValue(NOTE);

    await pressButton('Save');
    expect(await readSessionLogs()).toMatchObject([{ note: NOTE }]);
  });

  it('offers an exit without a write after a failed save', async () => {
    failNextStorageWrite();
    await pressButton('Skip');
    await pressButton('Leave without saving');

    expect(getRoutinesHeading()).toBeOnTheScreen();
  });

  it('requires confirmation before Skip discards a note', async () => {
    typeNote(NOTE);
    await pressButton('Skip');
    expect(screen.getByText(DISCARD_TITLE)).toBeOnTheScreen();

    await pressButton('Discard');
    expect(await readSessionLogs()).toMatchObject([{ note: null }]);
    expect(getRoutinesHeading()).toBeOnTheScreen();
  });

  it('requires confirmation before the back button discards a note', async () => {
    typeNote(NOTE);
    await pressHardwareBack();
    expect(screen.getByText(DISCARD_TITLE)).toBeOnTheScreen();

    await pressButton('Keep editing');
    expect(screen.getByLabelText('Note')).toHaveDisplayValue(NOTE);
  });

  it('returns to Routines on the back button when the form is empty', async () => {
    await pressHardwareBack();

    expect(getRoutinesHeading()).toBeOnTheScreen();
  });
});
