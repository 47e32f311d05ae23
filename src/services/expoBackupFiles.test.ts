import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { createExpoBackupFiles } from './expoBackupFiles';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const backupFiles = createExpoBackupFiles();

describe('createExpoBackupFiles', () => {
  it('replaces an earlier export with the same name and shares it as JSON', async () => {
    await backupFiles.shareFile('backup.json', '{"export":"first"}');
    await backupFiles.shareFile('backup.json', '{}');

    const file = new File(Paths.cache, 'backup.json');
    expect(await file.text()).toBe('{}');
    expect(shareAsync).toHaveBeenLastCalledWith(file.uri, {
      mimeType: 'application/json',
      UTI: 'public.json',
    });
  });

  it('returns the size and text of the picked file', async () => {
    const file = new File(Paths.cache, 'picked.json');
    file.write('[1]');
    (getDocumentAsync as jest.Mock).mockResolvedValue({
      canceled: false,
      assets: [{ uri: file.uri }],
    });

    const pickedFile = await backupFiles.pickFile();

    expect(pickedFile?.sizeBytes).toBe(3);
    expect(await pickedFile?.readText()).toBe('[1]');
  });

  it('returns null when the picker is cancelled', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await backupFiles.pickFile()).toBeNull();
  });
});
