import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Card, TouchableCard } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { colors, spacing } from '@/config/theme';
import { useTranslation } from '@/context/LocaleProvider';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { Product } from '@/services/billing';

const PLAN_CARD_HEIGHT = 66;

interface PlanPickerProps {
  products: readonly Product[];
  selectedProductId: string;
  isDisabled: boolean;
  onSelect: (productId: string) => void;
}

export function PlanPicker({
  products,
  selectedProductId,
  isDisabled,
  onSelect,
}: PlanPickerProps): ReactNode {
  const { t } = useTranslation();

  return (
    <View role="radiogroup" aria-label={t('subscription.productName')} style={styles.plans}>
      {products.map(({ id, plan, price }) => {
        const isSelected = id === selectedProductId;
        return (
          <TouchableCard
            key={id}
            role="radio"
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => onSelect(id)}
            style={[styles.plan, isSelected && styles.selectedPlan]}
          >
            <Icon
              name={isSelected ? 'radio-button-on' : 'radio-button-off'}
              size={22}
              color={isSelected ? 'accent' : 'textSecondary'}
            />
            <View style={styles.planText}>
              <View style={styles.planTitles}>
                <Text variant="rowTitle">{t(`subscription.plans.${plan}.title`)}</Text>
                <Text variant="caption">{t(`subscription.plans.${plan}.billing`)}</Text>
              </View>
              <Text variant="button" color="amber">
                {price}
              </Text>
            </View>
          </TouchableCard>
        );
      })}
    </View>
  );
}

/** Reserves the height of PlanPicker while prices are loading or unavailable. */
export function PlanPickerFallback({ isLoading }: { isLoading: boolean }): ReactNode {
  const { t } = useTranslation();
  const unavailableTitle = t('subscription.outcomes.unavailable.title');
  useAnnouncement(isLoading ? undefined : unavailableTitle);

  return (
    <Card style={styles.fallback}>
      {isLoading ? (
        <>
          <ActivityIndicator color={colors.accent} />
          <Text align="center">{t('subscription.loadingPrices')}</Text>
        </>
      ) : (
        <>
          <Icon name="cloud-offline-outline" size={26} color="amber" />
          <Text variant="rowTitle" align="center">
            {unavailableTitle}
          </Text>
          <Text variant="caption" align="center">
            {t('subscription.outcomes.unavailable.message')}
          </Text>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  plans: { gap: spacing.sm },
  plan: {
    minHeight: PLAN_CARD_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.md,
  },
  selectedPlan: { borderColor: colors.accent, backgroundColor: colors.accentFill },
  planText: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  planTitles: { flexShrink: 1 },
  fallback: {
    minHeight: 2 * PLAN_CARD_HEIGHT + spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
});
