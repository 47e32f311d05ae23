import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/common/Icon';
import { Section } from '@/components/common/Section';
import { Text } from '@/components/common/Text';
import { spacing } from '@/config/theme';
import type { Preparation, PreparationItemId } from '@/content/preparation';
import { useTranslation } from '@/context/LocaleProvider';
import { useRootNavigation } from '@/hooks/useRootNavigation';

const ITEM_ICONS: Record<PreparationItemId, IconName> = {
  wash: 'water-outline',
  eyewear: 'glasses-outline',
  hair: 'person-outline',
  oil: 'flask-outline',
  tissue: 'layers-outline',
  tool: 'gua-sha',
  phone: 'phone-portrait-outline',
};

export function PreparationSection({ items }: { items: readonly Preparation[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();

  return (
    <Section
      title={t('routines.preparation.title')}
      link={{ label: t('safety.title'), onPress: () => navigation.navigate('Safety') }}
    >
      <View style={styles.items}>
        {items.map(({ itemId, itemKey }) => (
          <View key={itemId} style={styles.item}>
            <Icon name={ITEM_ICONS[itemId]} size={16} color="accent" />
            <Text variant="label" style={styles.label}>
              {t(itemKey)}
            </Text>
          </View>
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  items: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm },
  // Two columns; an item that is wider than its column takes the whole row.
  item: {
    minWidth: '50%',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingRight: spacing.xs,
  },
  label: { flexShrink: 1 },
});
