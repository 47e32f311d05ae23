import type { ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import { StatusMessage } from '@/components/common/StatusMessage';
import { useTranslation } from '@/context/LocaleProvider';
import type { StoreRequestController } from '@/hooks/useStoreRequest';

import { PaywallActions } from './PaywallActions';
import { PaywallLayout } from './PaywallLayout';

interface PaywallConfirmationProps {
  storeRequest: StoreRequestController;
}

/** Replaces the offer for a customer whose cached purchase needs an answer from the store. */
export function PaywallConfirmation({ storeRequest }: PaywallConfirmationProps): ReactNode {
  const { t } = useTranslation();

  return (
    <PaywallLayout
      footer={
        <PaywallActions storeRequest={storeRequest}>
          <Button
            icon="refresh"
            label={t('common.retry')}
            onPress={() => storeRequest.sendRequest({ type: 'confirm' })}
          />
        </PaywallActions>
      }
    >
      <StatusMessage
        icon="cloud-offline-outline"
        tone="amber"
        title={t('subscription.confirmation.title')}
        message={t('subscription.confirmation.message')}
      />
    </PaywallLayout>
  );
}
