import { ACUPOINT_IDS } from '@/content/acupointIds';
import type { GatedDestination } from '@/navigation/routes';

import type { Entitlements } from './entitlements';

const FREE_ACUPOINT_COUNT = 3;

export function isDestinationLocked(
  destination: GatedDestination,
  { guided, fullMap }: Pick<Entitlements, 'guided' | 'fullMap'>,
): boolean {
  if (destination.name === 'Session') return !guided;
  return !fullMap && ACUPOINT_IDS.indexOf(destination.params.acupointId) >= FREE_ACUPOINT_COUNT;
}
