type FileErrorCode =
  'tooLarge' | 'empty' | 'notBackup' | 'damaged' | 'newerVersion' | 'invalidExportDate';
type EntryErrorCode =
  | 'duplicateId'
  | 'unknownScenario'
  | 'unknownAcupoint'
  | 'invalidDate'
  | 'invalidNote'
  | 'invalidValue';

export type BackupErrorCode = FileErrorCode | EntryErrorCode;

export interface BackupErrorLocation {
  readonly listName: 'sessionLogs' | 'favorites';
  readonly entryIndex: number;
  readonly fieldName: string;
}

/** The cause for which a backup file is rejected. An entry error has a `location`. */
export class BackupError extends Error {
  readonly code: BackupErrorCode;
  readonly location: BackupErrorLocation | undefined;

  constructor(code: BackupErrorCode, location?: BackupErrorLocation) {
    const path = location
      ? ` at ${location.listName}[${location.entryIndex}].${location.fieldName}`
      : '';
    super(`Invalid backup: ${code}${path}`);
    this.name = 'BackupError';
    this.code = code;
    this.location = location;
  }
}
