import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ListCard } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { Section } from '@/components/common/Section';
import { FaceThumbnail } from '@/components/face/FaceThumbnail';
import { spacing } from '@/config/theme';
import type { Acupoint } from '@/content/acupoints';
import { getAcupointScenarios } from '@/content/acupointScenarios';
import { getFacePath } from '@/content/facePaths';
import { useTranslation } from '@/context/LocaleProvider';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useSettings } from '@/hooks/useSettings';

/** Links to the routines that use a point. Renders nothing when there are none. */
export function AcupointRoutines({ acupoint }: { acupoint: Acupoint }): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { method } = useSettings();
  const isLargeText = useIsLargeText();
  const scenarios = getAcupointScenarios(acupoint, method);
  if (scenarios.length === 0) return null;

  return (
    <Section title={t('acupoints.detail.routines')}>
      <ListCard>
        {scenarios.map(({ scenario, isPressed }) => (
          <ListRow
            key={scenario.id}
            leading={!isLargeText && <FaceThumbnail path={getFacePath(scenario.coverPathIds[0])} />}
            title={t(scenario.titleKey)}
            subtitle={t(isPressed ? 'routines.phases.acupressure' : 'acupoints.detail.onStroke')}
            onPress={() =>
              navigation.navigate('ScenarioDetail', { scenarioId: scenario.id }, { pop: true })
            }
            style={styles.row}
          />
        ))}
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.md, paddingVertical: 6 },
});
