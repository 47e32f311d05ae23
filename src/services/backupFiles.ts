import type { TextFile } from '@/domain/backup';

export interface BackupFiles {
  /** Offers `json` as a file in the share sheet. The system does not report whether it was saved. */
  shareFile: (fileName: string, json: string) => Promise<void>;
  /** Opens the system file picker. Resolves with null when the user cancels. */
  pickFile: () => Promise<TextFile | null>;
}
