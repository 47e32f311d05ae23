import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { SectionLabel } from '@/components/common/SectionLabel';
import { Text } from '@/components/common/Text';
import { GlowingFace } from '@/components/face/GlowingFace';
import { spacing } from '@/config/theme';
import { ACUPOINT_IDS } from '@/content/acupointIds';
import type { FacePathId } from '@/content/facePaths';
import { SCENARIO_IDS } from '@/content/scenarioIds';
import { useTranslation } from '@/context/LocaleProvider';

const BENEFITS = ['guided', 'fullMap'] as const;
export type PaywallBenefit = (typeof BENEFITS)[number];

const BENEFIT_COUNTS = { routineCount: SCENARIO_IDS.length, acupointCount: ACUPOINT_IDS.length };
export const BENEFIT_PATH_IDS: Record<PaywallBenefit, readonly FacePathId[]> = {
  guided: ['foreheadOutward', 'cheekbone', 'jawline'],
  fullMap: ['GB14', 'BL2', 'TE23', 'ST2', 'SI18', 'ST4', 'CV24'],
};

/** The picture and headline for `featuredBenefit`, and the list of all benefits. */
export function PaywallHero({ featuredBenefit }: { featuredBenefit: PaywallBenefit }): ReactNode {
  const { t } = useTranslation();

  return (
    <View style={styles.hero}>
      <GlowingFace
        pathIds={BENEFIT_PATH_IDS[featuredBenefit]}
        tone="amber"
        style={styles.picture}
      />
      <View>
        <SectionLabel color="amber">{t('subscription.productName')}</SectionLabel>
        <Text role="heading" variant="title">
          {t(`subscription.headlines.${featuredBenefit}`)}
        </Text>
      </View>
      {BENEFITS.map((benefit) => (
        <View key={benefit} style={styles.benefit}>
          <Icon name="checkmark-circle" color="accent" />
          <Text color="textPrimary" style={styles.benefitText}>
            {t(`subscription.benefits.${benefit}`, BENEFIT_COUNTS)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, gap: spacing.sm },
  picture: { flexGrow: 1, minHeight: 96 },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  benefitText: { flex: 1 },
});
