import { getDocumentAsync } from 'expo-document-picker';

import type { BackupFiles } from '@/services/backupFiles';

/** Replaces the share sheet with a download and the system picker with a file input. */
export function createBrowserBackupFiles(): BackupFiles {
  return {
    shareFile: (fileName, json) => {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
      link.download = fileName;
      link.click();
      URL.revokeObjectURL(link.href);
      return Promise.resolve();
    },
    pickFile: async () => {
      const { assets } = await getDocumentAsync({ base64: false });
      const file = assets?.[0]?.file;
      return file ? { sizeBytes: file.size, readText: () => file.text() } : null;
    },
  };
}
