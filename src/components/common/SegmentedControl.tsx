import * as Haptics from 'expo-haptics';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing, tones } from '@/config/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TRACK_PADDING = 3;
/** Keeps a five-character Japanese label on one line at 320 pt. */
const MAX_LABEL_FONT_SCALE = 1.5;

interface SegmentedControlProps<Value extends string> {
  options: readonly { value: Value; label: string; icon?: IconName }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  options,
  selectedValue,
  onSelect,
}: SegmentedControlProps<Value>): ReactNode {
  function selectValue(value: Value): void {
    void Haptics.selectionAsync();
    onSelect(value);
  }

  return (
    <View role="radiogroup" style={styles.track}>
      {options.map(({ value, label, icon }) => {
        const isSelected = value === selectedValue;
        const color = isSelected ? 'accent' : 'textSecondary';
        return (
          <Touchable
            key={value}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            onPress={() => selectValue(value)}
            style={[styles.segment, isSelected && tones.accent]}
          >
            {icon && <Icon name={icon} size={18} color={color} />}
            <Text
              variant="rowTitle"
              color={color}
              align="center"
              maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
              style={styles.label}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    padding: TRACK_PADDING,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.input,
  },
  segment: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.input - TRACK_PADDING,
    borderWidth: 1,
    borderColor: colors.transparent,
  },
  label: { flexShrink: 1 },
});
