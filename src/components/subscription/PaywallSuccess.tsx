import type { ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { FaceMessage } from '@/components/face/FaceMessage';
import { useTranslation } from '@/context/LocaleProvider';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useOpenDestination } from '@/hooks/useOpenDestination';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import type { StoreOutcome } from '@/hooks/useStoreRequest';
import type { GatedDestination } from '@/navigation/routes';

import { BENEFIT_PATH_IDS, type PaywallBenefit } from './PaywallHero';
import { PaywallLayout } from './PaywallLayout';

interface PaywallSuccessProps {
  featuredBenefit: PaywallBenefit;
  outcome: StoreOutcome | null;
  destination: GatedDestination | undefined;
}

export function PaywallSuccess({
  featuredBenefit,
  outcome,
  destination,
}: PaywallSuccessProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { openDestination, isOpening } = useOpenDestination('replace');
  // Access also arrives without a request, as when a pending purchase is approved.
  const messageId = outcome === 'purchased' || outcome === 'restored' ? outcome : 'entitled';
  const title = t(`subscription.outcomes.${messageId}.title`);
  useAnnouncement(title);

  return (
    <PaywallLayout
      isFooterAlwaysPinned
      footer={
        destination ? (
          <Button
            label={t('common.continue')}
            isLoading={isOpening}
            onPress={() => openDestination(destination)}
          />
        ) : (
          <Button label={t('common.done')} onPress={() => navigation.goBack()} />
        )
      }
    >
      <FaceMessage
        pathIds={BENEFIT_PATH_IDS[featuredBenefit]}
        icon="checkmark"
        tone="amber"
        title={title}
        message={t(`subscription.outcomes.${messageId}.message`)}
      />
    </PaywallLayout>
  );
}
