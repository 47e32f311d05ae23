import type { ReactNode } from 'react';

import { PaywallConfirmation } from '@/components/subscription/PaywallConfirmation';
import { PaywallOffer } from '@/components/subscription/PaywallOffer';
import { PaywallSuccess } from '@/components/subscription/PaywallSuccess';
import { isDestinationLocked } from '@/domain/destinationAccess';
import { useEntitlements } from '@/hooks/useEntitlements';
import { useStoreRequest } from '@/hooks/useStoreRequest';
import type { RootScreenProps } from '@/navigation/routes';

export function PaywallScreen({ route }: RootScreenProps<'Paywall'>): ReactNode {
  const { destination } = route.params;
  const entitlements = useEntitlements();
  const storeRequest = useStoreRequest();
  const isLocked = destination
    ? isDestinationLocked(destination, entitlements)
    : !entitlements.guided;
  const isForMap = destination !== undefined && destination.name !== 'Session';
  const featuredBenefit = isForMap ? 'fullMap' : 'guided';

  if (!isLocked) {
    return (
      <PaywallSuccess
        featuredBenefit={featuredBenefit}
        outcome={storeRequest.outcome}
        destination={destination}
      />
    );
  }
  if (entitlements.needsConfirmation) return <PaywallConfirmation storeRequest={storeRequest} />;
  return <PaywallOffer featuredBenefit={featuredBenefit} storeRequest={storeRequest} />;
}
