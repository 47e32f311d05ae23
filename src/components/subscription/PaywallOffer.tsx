import { type ReactNode, useEffect, useState } from 'react';

import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { Text } from '@/components/common/Text';
import { useTranslation } from '@/context/LocaleProvider';
import { useServices } from '@/context/ServicesContext';
import { FAVORITE_LIMIT } from '@/domain/favorites';
import { useEntitlements } from '@/hooks/useEntitlements';
import { useProducts } from '@/hooks/useProducts';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import type { StoreRequestController } from '@/hooks/useStoreRequest';

import { PaywallActions } from './PaywallActions';
import { type PaywallBenefit, PaywallHero } from './PaywallHero';
import { PaywallLayout } from './PaywallLayout';
import { PlanPicker, PlanPickerFallback } from './PlanPicker';
import { TrackingTrialLink } from './TrackingTrialLink';

interface PaywallOfferProps {
  featuredBenefit: PaywallBenefit;
  storeRequest: StoreRequestController;
}

export function PaywallOffer({ featuredBenefit, storeRequest }: PaywallOfferProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const isTrackingSupported = useServices().faceTracker.supported();
  const { fullMap } = useEntitlements();
  const { products, isLoading, reloadProducts } = useProducts();
  const [selectedProductId, setSelectedProductId] = useState<string>();
  const product = products.find(({ id }) => id === selectedProductId) ?? products[0];
  const { resetRequest } = storeRequest;
  const wasStoreUnavailable = storeRequest.outcome === 'unavailable';
  // Without a product, PlanPickerFallback already reports an unavailable store.
  const outcome = wasStoreUnavailable && !product ? null : storeRequest.outcome;

  useEffect(() => {
    // A new price query supersedes the failure of an earlier request.
    if (isLoading && wasStoreUnavailable) resetRequest();
  }, [isLoading, wasStoreUnavailable, resetRequest]);

  function renderMainButton(): ReactNode {
    if (isLoading) {
      return (
        <Button preset="secondary" label={t('common.cancel')} onPress={() => navigation.goBack()} />
      );
    }
    if (!product) {
      return <Button icon="refresh" label={t('common.retry')} onPress={reloadProducts} />;
    }
    return (
      <Button
        label={t(`subscription.plans.${product.plan}.subscribe`, { price: product.price })}
        onPress={() => storeRequest.sendRequest({ type: 'purchase', productId: product.id })}
      />
    );
  }

  return (
    <PaywallLayout
      footer={
        <PaywallActions storeRequest={{ ...storeRequest, outcome }}>
          {renderMainButton()}
        </PaywallActions>
      }
    >
      <PaywallHero featuredBenefit={featuredBenefit} />
      {!isTrackingSupported && (
        <Notice
          tone="amber"
          title={t('subscription.unsupportedWarning.title')}
          message={t('subscription.unsupportedWarning.message')}
        />
      )}
      {fullMap && (
        <Notice
          tone="jade"
          title={t('subscription.lifetimeNote.title')}
          message={t('subscription.lifetimeNote.message')}
        />
      )}
      {product ? (
        <PlanPicker
          products={products}
          selectedProductId={product.id}
          isDisabled={storeRequest.activeRequestType !== null}
          onSelect={setSelectedProductId}
        />
      ) : (
        <PlanPickerFallback isLoading={isLoading} />
      )}
      {isTrackingSupported && <TrackingTrialLink />}
      <Text variant="caption">
        {t('subscription.renewalTerms', { favoriteLimit: FAVORITE_LIMIT })}
      </Text>
    </PaywallLayout>
  );
}
