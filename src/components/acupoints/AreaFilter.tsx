import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { ChipButton } from '@/components/common/Chip';
import { spacing } from '@/config/theme';
import { ACUPOINT_AREAS, type AcupointArea } from '@/content/acupoints';
import { useTranslation } from '@/context/LocaleProvider';

interface AreaFilterProps {
  /** Null selects all areas. */
  selectedArea: AcupointArea | null;
  onSelect: (area: AcupointArea | null) => void;
}

export function AreaFilter({ selectedArea, onSelect }: AreaFilterProps): ReactNode {
  const { t } = useTranslation();

  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      {[null, ...ACUPOINT_AREAS].map((area) => (
        <ChipButton
          key={area ?? 'all'}
          label={t(area ? `routines.areas.${area}` : 'acupoints.explore.allAreas')}
          isSelected={area === selectedArea}
          onPress={() => onSelect(area)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -spacing.screen },
  chips: { gap: 6, paddingHorizontal: spacing.screen },
});
