import type { TextFile } from '@/domain/backup';
import type { BackupFiles } from '@/services/backupFiles';

export interface FakeBackupFiles extends BackupFiles {
  readonly sharedFiles: readonly { fileName: string; json: string }[];
  /** Sets the result of `pickFile`. Null, the default, simulates a cancelled picker. */
  setPickedFile: (file: TextFile | null) => void;
}

export function createTextFile(text: string): TextFile {
  return {
    sizeBytes: new TextEncoder().encode(text).length,
    readText: () => Promise.resolve(text),
  };
}

export function createFakeBackupFiles(): FakeBackupFiles {
  const sharedFiles: { fileName: string; json: string }[] = [];
  let pickedFile: TextFile | null = null;

  return {
    sharedFiles,
    setPickedFile: (file) => {
      pickedFile = file;
    },
    shareFile: (fileName, json) => {
      sharedFiles.push({ fileName, json });
      return Promise.resolve();
    },
    pickFile: () => Promise.resolve(pickedFile),
  };
}
