import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { parseBackup, type TextFile } from '@/domain/backup';
import { getElement } from '@/face/arrayElement';
import { storedFavorites } from '@/storage/favorites';
import { readSessionLogs } from '@/storage/sessionLogs';
import { createTextFile, type FakeBackupFiles } from '@dev/backupFiles.fake';
import { createFakeBilling } from '@dev/billing.fake';
import fixture from '@test/fixtures/backup-v1.json';
import type { RenderAppOptions } from '@test/renderApp';
import { advanceTime, pressButton, pressConcurrently } from '@test/support/interactions';
import { renderProfile } from '@test/support/profileDriver';
import { failNextStorageWrite } from '@test/support/storageFailures';

const BACKUP_TEXT = JSON.stringify(fixture);
const { sessionLogs, favorites } = parseBackup(BACKUP_TEXT);

async function renderBackup(options?: RenderAppOptions) {
  const fakes = await renderProfile(options);
  await pressButton('Backup');
  return fakes;
}

async function chooseFile(
  backupFiles: FakeBackupFiles,
  file: TextFile | null = createTextFile(BACKUP_TEXT),
) {
  backupFiles.setPickedFile(file);
  await pressButton('Choose a file');
}

describe('export', () => {
  it('shares one dated file with the logs and favorites and no entitlements', async () => {
    await storedFavorites.update(() => favorites);
    const { backupFiles } = await renderBackup({ userType: 'lifetime', logs: [...sessionLogs] });

    await pressButton('Export backup');

    const { fileName, json } = getElement(backupFiles.sharedFiles, 0);
    expect(fileName).toBe('jadeline-backup-2027-01-09.json');
    expect({ ...JSON.parse(json), exportedAt: fixture.exportedAt }).toEqual(fixture);
  });

  it('opens one share sheet on a double press', async () => {
    const { backupFiles } = await renderBackup({ logs: [...sessionLogs] });

    await pressConcurrently(['Export backup', 'Export backup']);

    expect(backupFiles.sharedFiles).toHaveLength(1);
  });

  it('is disabled without logs or favorites', async () => {
    await renderBackup();

    expect(screen.getByRole('button', { name: 'Export backup' })).toBeDisabled();
  });

  it('reports a failure', async () => {
    const { backupFiles } = await renderBackup({ logs: [...sessionLogs] });
    jest.spyOn(backupFiles, 'shareFile').mockRejectedValue(new Error('Storage is full'));

    await pressButton('Export backup');

    expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t export the backup/);
  });
});

describe('import', () => {
  it('shows what it will add, and changes nothing when cancelled', async () => {
    const { backupFiles } = await renderBackup();

    await chooseFile(backupFiles);
    expect(screen.getByText('2 new sessions')).toBeOnTheScreen();
    expect(screen.getByText('Dec 31, 2026 – Jan 8, 2027')).toBeOnTheScreen();
    expect(screen.getByText('Jiache · Cuanzhu · Yingxiang')).toBeOnTheScreen();
    await pressButton('Cancel');

    expect(await readSessionLogs()).toEqual([]);
    expect(await storedFavorites.read()).toEqual([]);
  });

  it('adds the missing logs to Profile without overwriting an edited one', async () => {
    const editedLog = { ...getElement(sessionLogs, 0), note: 'Edited on this phone' };
    const { backupFiles } = await renderBackup({ logs: [editedLog] });

    await chooseFile(backupFiles);
    await pressButton('Import');
    expect(screen.getByText('Added 1 session and 3 favorites.')).toBeOnTheScreen();
    await pressButton('Done');

    expect(screen.getByText('Brow & Eye Break')).toBeOnTheScreen();
    expect(await readSessionLogs()).toEqual([editedLog, sessionLogs[1]]);
  });

  it('offers no import when every entry exists', async () => {
    await storedFavorites.update(() => favorites);
    const { backupFiles } = await renderBackup({ logs: [...sessionLogs] });

    await chooseFile(backupFiles);

    expect(screen.getByText('Nothing to add')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Import' })).toBeNull();
  });

  it('applies the favorites limit to a subscriber and says so', async () => {
    const { backupFiles } = await renderBackup({ userType: 'subscriber' });

    await chooseFile(backupFiles);
    expect(
      screen.getByText('1 favorite is left out because of the limit of 3 favorites.'),
    ).toBeOnTheScreen();
    await pressButton('Import');

    expect(await storedFavorites.read()).toHaveLength(3);
  });

  it('refreshes entitlements before it applies the favorites limit', async () => {
    const { backupFiles, billing } = await renderBackup();
    billing.getActiveEntitlements = createFakeBilling({
      userType: 'lifetime',
    }).getActiveEntitlements;

    await chooseFile(backupFiles);
    await pressButton('Import');

    expect(await storedFavorites.read()).toHaveLength(4);
  });

  it('says when the limit is applied without an answer from the store', async () => {
    const { backupFiles } = await renderBackup({
      userType: 'lifetime',
      billingMode: 'unavailable',
    });

    await chooseFile(backupFiles);

    expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t check your purchases/);
  });

  it('continues when the store never answers', async () => {
    const { backupFiles, billing } = await renderBackup();
    jest.spyOn(billing, 'getActiveEntitlements').mockReturnValue(new Promise(() => undefined));

    await chooseFile(backupFiles);
    await advanceTime(5000);

    expect(await screen.findByText('Ready to import')).toBeOnTheScreen();
  });

  it('shows the imported logs without reading the history again', async () => {
    const { backupFiles } = await renderBackup();
    await chooseFile(backupFiles);

    await jest.mocked(AsyncStorage.getAllKeys).withImplementation(
      () => Promise.reject(new Error('Database is locked')),
      () => pressButton('Import'),
    );
    await pressButton('Done');

    expect(screen.getByText('Brow & Eye Break')).toBeOnTheScreen();
  });

  it('adds each entry once on a double press', async () => {
    const { backupFiles } = await renderBackup();
    await chooseFile(backupFiles);

    await pressConcurrently(['Import', 'Import']);
    await pressButton('Done');

    expect(screen.getAllByText('Brow & Eye Break')).toHaveLength(1);
    expect(await storedFavorites.read()).toHaveLength(3);
  });

  it('opens one file picker on a double press', async () => {
    const { backupFiles } = await renderBackup();
    const pickFile = jest.spyOn(backupFiles, 'pickFile');

    await pressConcurrently(['Choose a file', 'Choose a file']);

    expect(pickFile).toHaveBeenCalledTimes(1);
  });

  it('completes on a retry after a failed write', async () => {
    const { backupFiles } = await renderBackup();
    await chooseFile(backupFiles);
    failNextStorageWrite();

    await pressButton('Import');
    expect(screen.getByText(/Couldn’t finish the import/)).toBeOnTheScreen();
    await pressButton('Import');

    expect(await readSessionLogs()).toEqual(sessionLogs);
  });

  it('shows no error when the picker is cancelled', async () => {
    const { backupFiles } = await renderBackup();

    await chooseFile(backupFiles, null);

    expect(screen.queryByText('Can’t import this file')).toBeNull();
    expect(screen.getByRole('button', { name: 'Choose a file' })).toBeEnabled();
  });

  it('accepts another file after a rejection', async () => {
    const { backupFiles } = await renderBackup();
    await chooseFile(backupFiles, createTextFile('not a backup'));

    await chooseFile(backupFiles);

    expect(screen.getByText('Ready to import')).toBeOnTheScreen();
  });

  it('names the invalid entry and imports none of the valid ones', async () => {
    const { backupFiles } = await renderBackup();

    await chooseFile(backupFiles, createTextFile(BACKUP_TEXT.replace('2027-01-01', '2027-02-31')));

    expect(screen.getByText(/Session 2 in this backup has an invalid date/)).toBeOnTheScreen();
    expect(await readSessionLogs()).toEqual([]);
    expect(await storedFavorites.read()).toEqual([]);
  });
});
