import type { BackupFiles } from './backupFiles';
import type { Billing } from './billing';
import type { Camera } from './camera';
import type { FaceTracker } from './faceTracker';
import type { Reminders } from './reminders';
import type { Speech } from './speech';

/** The device and network capabilities that an entry point passes to App. */
export interface Services {
  billing: Billing;
  camera: Camera;
  faceTracker: FaceTracker;
  speech: Speech;
  reminders: Reminders;
  backupFiles: BackupFiles;
  /** The `version` in app.json. */
  appVersion: string;
}
