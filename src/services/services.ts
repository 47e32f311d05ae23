import type { Billing } from './billing';

/** The device and network capabilities that an entry point passes to App. */
export interface Services {
  billing: Billing;
}
