import type { ReactNode } from 'react';
import { Linking, Platform } from 'react-native';

import { Card } from '@/components/common/Card';
import type { IconName } from '@/components/common/Icon';
import { useTranslation } from '@/context/LocaleProvider';
import { useShowToast } from '@/context/ToastContext';
import type { EntitlementRecord } from '@/domain/entitlementRecord';
import { type Entitlements, getRecordBenefits, isSubscription } from '@/domain/entitlements';
import { useEntitlements } from '@/hooks/useEntitlements';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import type { TranslationKey } from '@/i18n/translations';
import type { Translator } from '@/i18n/translator';

import { StatusRow } from './StatusRow';

const MANAGE_SUBSCRIPTIONS_URL =
  Platform.OS === 'ios'
    ? 'https://apps.apple.com/account/subscriptions'
    : 'https://play.google.com/store/account/subscriptions';

type PromptId = 'confirm' | 'upgrade' | 'free';

const ICONS: Record<EntitlementRecord['source'] | PromptId, IconName> = {
  yearly: 'sparkles-outline',
  monthly: 'sparkles-outline',
  lifetime: 'infinite-outline',
  retained: 'ribbon-outline',
  confirm: 'cloud-offline-outline',
  upgrade: 'lock-closed-outline',
  free: 'lock-closed-outline',
};

function getBenefitsKey(record: EntitlementRecord): TranslationKey {
  const { guided, unlimitedFavorites } = getRecordBenefits(record);
  if (guided) return `subscription.status.benefits.${unlimitedFavorites ? 'all' : 'guidedAndMap'}`;
  return `subscription.status.benefits.${unlimitedFavorites ? 'mapAndFavorites' : 'map'}`;
}

function getRecordDetails(record: EntitlementRecord, { t, formatDate }: Translator): string[] {
  const benefits = t(getBenefitsKey(record));
  if (record.expiresAt === null) {
    return [isSubscription(record) ? t('subscription.status.active') : benefits];
  }
  const expiry = t('subscription.status.activeUntil', {
    date: formatDate(record.expiresAt, 'date'),
  });
  return isSubscription(record) ? [expiry] : [benefits, expiry];
}

function getPromptId({ needsConfirmation, fullMap }: Entitlements): PromptId {
  if (needsConfirmation) return 'confirm';
  return fullMap ? 'upgrade' : 'free';
}

/** Shows each active entitlement, and leads to the Paywall while guided routines are locked. */
export function SubscriptionStatusCard(): ReactNode {
  const translator = useTranslation();
  const { t } = translator;
  const navigation = useRootNavigation();
  const showToast = useShowToast();
  const entitlements = useEntitlements();
  const promptId = getPromptId(entitlements);

  const manageAction = {
    label: t('subscription.status.manage'),
    onPress: () => {
      Linking.openURL(MANAGE_SUBSCRIPTIONS_URL).catch(() =>
        showToast({ message: t('subscription.status.manageFailed') }),
      );
    },
  };

  return (
    <Card tone={entitlements.fullMap ? 'amber' : undefined}>
      {entitlements.activeRecords.map((record, index) => (
        <StatusRow
          key={index}
          icon={ICONS[record.source]}
          title={t(`subscription.status.sources.${record.source}`)}
          details={getRecordDetails(record, translator)}
          action={isSubscription(record) ? manageAction : undefined}
        />
      ))}
      {!entitlements.guided && (
        <StatusRow
          icon={ICONS[promptId]}
          title={t(`subscription.status.prompts.${promptId}.title`)}
          details={[t(`subscription.status.prompts.${promptId}.detail`)]}
          action={{
            label: t(`subscription.status.prompts.${promptId}.action`),
            onPress: () => navigation.navigate('Paywall', {}),
          }}
        />
      )}
    </Card>
  );
}
