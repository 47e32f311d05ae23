import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Gradient, type GradientStop } from '@/components/common/Gradient';
import { Icon } from '@/components/common/Icon';
import { SectionLabel } from '@/components/common/SectionLabel';
import { Text } from '@/components/common/Text';
import { FaceDiagram } from '@/components/face/FaceDiagram';
import { colors, spacing } from '@/config/theme';
import { ACUPOINT_IDS } from '@/content/acupointIds';
import { type FacePathId, getFacePath } from '@/content/facePaths';
import { SCENARIO_IDS } from '@/content/scenarioIds';
import { useTranslation } from '@/context/LocaleProvider';
import { DIAGRAM_CROPS } from '@/face/diagram';
import { useLayoutSize } from '@/hooks/useLayoutSize';

const BENEFITS = ['guided', 'fullMap'] as const;
export type PaywallBenefit = (typeof BENEFITS)[number];

const BENEFIT_COUNTS = { routineCount: SCENARIO_IDS.length, acupointCount: ACUPOINT_IDS.length };
const PICTURE_PATH_IDS: Record<PaywallBenefit, readonly FacePathId[]> = {
  guided: ['foreheadOutward', 'cheekbone', 'jawline'],
  fullMap: ['GB14', 'BL2', 'TE23', 'ST2', 'SI18', 'ST4', 'CV24'],
};
const GLOW_STOPS: readonly GradientStop[] = [
  { offset: 0, color: 'amber', opacity: 0.32 },
  { offset: 1, color: 'amber', opacity: 0 },
];

/** The picture and headline for `featuredBenefit`, and the list of all benefits. */
export function PaywallHero({ featuredBenefit }: { featuredBenefit: PaywallBenefit }): ReactNode {
  const { t } = useTranslation();
  const { size: pictureSize, onLayout } = useLayoutSize();

  return (
    <View style={styles.hero}>
      <View onLayout={onLayout} style={styles.picture}>
        <View style={styles.glow}>
          <Gradient direction="radial" stops={GLOW_STOPS} />
        </View>
        {pictureSize && (
          <FaceDiagram
            {...pictureSize}
            crop={DIAGRAM_CROPS.face}
            stillPaths={PICTURE_PATH_IDS[featuredBenefit].map(getFacePath)}
            stillPathColor={colors.amber}
            hasFadedEdges
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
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
  glow: { position: 'absolute', height: '100%', aspectRatio: 1.35, alignSelf: 'center' },
  benefit: { flexDirection: 'row', gap: spacing.sm },
  benefitText: { flex: 1 },
});
