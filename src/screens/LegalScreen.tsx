import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import type { IconName } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import { NavigationBar } from '@/components/common/NavigationBar';
import { Screen } from '@/components/common/Screen';
import { Text } from '@/components/common/Text';
import { spacing } from '@/config/theme';
import { LEGAL_SECTION_KEYS } from '@/content/legalSections';
import { useTranslation } from '@/context/LocaleProvider';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { LegalDocumentId, RootScreenProps } from '@/navigation/routes';

const ICONS: Record<LegalDocumentId, IconName> = {
  disclaimer: 'leaf-outline',
  privacy: 'lock-closed-outline',
  terms: 'document-text-outline',
};

export function LegalScreen({ route }: RootScreenProps<'Legal'>): ReactNode {
  const { documentId } = route.params;
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();

  return (
    <Screen header={<NavigationBar title={t(`legal.${documentId}.title`)} />}>
      <Card style={styles.summary}>
        {!isLargeText && <IconTile icon={ICONS[documentId]} tone="jade" />}
        <Text variant="rowTitle" style={styles.summaryText}>
          {t(`legal.${documentId}.summary`)}
        </Text>
      </Card>
      {LEGAL_SECTION_KEYS[documentId].map((sectionKey) => (
        <View key={sectionKey} style={styles.section}>
          <Text role="heading" variant="button">
            {t(`${sectionKey}.title`)}
          </Text>
          <Text selectable>{t(`${sectionKey}.body`)}</Text>
        </View>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center' },
  summaryText: { flex: 1 },
  section: { gap: spacing.sm, paddingTop: spacing.md },
});
