import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { TextFile } from '@/domain/backup';

import type { BackupFiles } from './backupFiles';

const JSON_MIME_TYPE = 'application/json';
// Android 9 and earlier, and some messaging apps, label a .json file with a generic type.
const PICKABLE_MIME_TYPES = [JSON_MIME_TYPE, 'text/plain', 'application/octet-stream'];

async function shareFile(fileName: string, json: string): Promise<void> {
  // The file stays in the cache, because the receiving app can read it after shareAsync resolves.
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(json);
  await shareAsync(file.uri, { mimeType: JSON_MIME_TYPE, UTI: 'public.json' });
}

async function pickFile(): Promise<TextFile | null> {
  const { assets } = await getDocumentAsync({
    type: PICKABLE_MIME_TYPES,
    copyToCacheDirectory: true,
  });
  const [asset] = assets ?? [];
  if (!asset) return null;
  const file = new File(asset.uri);
  return { sizeBytes: file.size, readText: () => file.text() };
}

export function createExpoBackupFiles(): BackupFiles {
  return { shareFile, pickFile };
}
