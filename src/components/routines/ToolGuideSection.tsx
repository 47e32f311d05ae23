import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { Section } from '@/components/common/Section';
import { Text } from '@/components/common/Text';
import { spacing } from '@/config/theme';
import { useTranslation } from '@/context/LocaleProvider';
import { useIsLargeText } from '@/hooks/useIsLargeText';

import { TOOL_TOPICS, ToolIllustration } from './ToolIllustration';

export function ToolGuideSection(): ReactNode {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();

  return (
    <Section title={t('routines.toolGuide.title')}>
      <Card>
        {TOOL_TOPICS.map((topic) => (
          <View key={topic} accessible style={isLargeText ? styles.column : styles.row}>
            <ToolIllustration topic={topic} />
            <View style={styles.text}>
              <Text variant="rowTitle">{t(`routines.toolGuide.${topic}.title`)}</Text>
              <Text variant="caption" color="textBody">
                {t(`routines.toolGuide.${topic}.body`)}
              </Text>
            </View>
          </View>
        ))}
        <Text variant="label">{t('routines.toolGuide.excludedAreas')}</Text>
        <Notice tone="amber" message={t('routines.toolGuide.handsInstead')} />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  column: { alignItems: 'flex-start', gap: spacing.xs },
  text: { flexShrink: 1 },
});
