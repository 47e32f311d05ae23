import * as Haptics from 'expo-haptics';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { colors, radii, sizes, spacing } from '@/config/theme';
import { useTranslation } from '@/context/LocaleProvider';
import { type Feeling, FEELINGS } from '@/domain/sessionLog';

import { FeelingIcon } from './FeelingIcon';

interface FeelingPickerProps {
  selectedFeeling: Feeling | null;
  /** Receives null when the selected feeling is pressed again. */
  onSelect: (feeling: Feeling | null) => void;
}

export function FeelingPicker({ selectedFeeling, onSelect }: FeelingPickerProps): ReactNode {
  const { t } = useTranslation();

  function toggleFeeling(feeling: Feeling): void {
    void Haptics.selectionAsync();
    onSelect(feeling === selectedFeeling ? null : feeling);
  }

  return (
    <>
      <View style={styles.header}>
        <Text role="heading" variant="rowTitle">
          {t('feedback.question')}
        </Text>
        {selectedFeeling !== null && (
          <Text variant="rowTitle" color="accent">
            {t(`feedback.feelings.${selectedFeeling}`)}
          </Text>
        )}
      </View>
      <View role="radiogroup" aria-label={t('feedback.question')} style={styles.options}>
        {FEELINGS.map((feeling) => {
          const isSelected = feeling === selectedFeeling;
          return (
            <Touchable
              key={feeling}
              role="radio"
              aria-label={t(`feedback.feelings.${feeling}`)}
              aria-checked={isSelected}
              onPress={() => toggleFeeling(feeling)}
              style={[styles.option, isSelected && styles.selectedOption]}
            >
              <FeelingIcon feeling={feeling} color={isSelected ? 'accent' : 'textSecondary'} />
            </Touchable>
          );
        })}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  // The largest gap that leaves five 44 pt targets on a 320 pt screen.
  options: { flexDirection: 'row', gap: 6 },
  option: {
    flex: 1,
    height: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.neutralFill,
  },
  selectedOption: { borderColor: colors.accent, backgroundColor: colors.accentFill },
});
