import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/common/Chip';
import type { IconName } from '@/components/common/Icon';
import { Section } from '@/components/common/Section';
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
          <Chip key={itemId} icon={ITEM_ICONS[itemId]} label={t(itemKey)} />
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  items: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
