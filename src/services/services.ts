import type { Billing } from './billing';
import type { Camera } from './camera';
import type { FaceTracker } from './faceTracker';

/** The device and network capabilities that an entry point passes to App. */
export interface Services {
  billing: Billing;
  camera: Camera;
  faceTracker: FaceTracker;
}
