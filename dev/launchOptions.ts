import * as v from 'valibot';

import { BILLING_MODES, USER_TYPES } from './billing.fake';
import { TRACKER_MODES } from './faceTracker.fake';

/** The values that the dev menu offers. A URL may give any non-negative `logCount`. */
export const LAUNCH_OPTION_VALUES = {
  userType: USER_TYPES,
  billingMode: BILLING_MODES,
  trackerMode: TRACKER_MODES,
  cameraPermission: ['undetermined', 'granted', 'denied'],
  notificationPermission: ['undetermined', 'granted', 'denied'],
  logCount: ['30', '5000'],
} as const;

const launchOptionsSchema = v.partial(
  v.object({
    userType: v.picklist(LAUNCH_OPTION_VALUES.userType),
    billingMode: v.picklist(LAUNCH_OPTION_VALUES.billingMode),
    trackerMode: v.picklist(LAUNCH_OPTION_VALUES.trackerMode),
    cameraPermission: v.picklist(LAUNCH_OPTION_VALUES.cameraPermission),
    notificationPermission: v.picklist(LAUNCH_OPTION_VALUES.notificationPermission),
    logCount: v.pipe(v.string(), v.digits(), v.transform(Number)),
  }),
);

/** An omitted option leaves the default of its fake. */
export type LaunchOptions = v.InferOutput<typeof launchOptionsSchema>;

/** Throws an Error that names each invalid option. Unknown parameters are ignored. */
export function parseLaunchOptions(parameters: Record<string, string>): LaunchOptions {
  const result = v.safeParse(launchOptionsSchema, parameters);
  if (!result.success) throw new Error(`Invalid launch options:\n${v.summarize(result.issues)}`);
  return result.output;
}

export function parseLaunchUrl(url: string | null): LaunchOptions {
  return url === null ? {} : parseLaunchOptions(Object.fromEntries(new URL(url).searchParams));
}
