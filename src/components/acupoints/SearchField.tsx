import { type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { colors, radii, sizes, spacing } from '@/config/theme';
import { typography } from '@/config/typography';
import { useTranslation } from '@/context/LocaleProvider';

/** The largest scale at which the placeholder fits a 320 pt screen. */
const MAX_INPUT_FONT_SCALE = 1.35;

interface SearchFieldProps {
  ref: Ref<TextInput>;
  isClearable: boolean;
  onChangeText: (text: string) => void;
  onClear: () => void;
}

/** Uncontrolled: writing `value` back to the native input can interrupt IME composition. */
export function SearchField({
  ref,
  isClearable,
  onChangeText,
  onClear,
}: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={styles.field}>
      <TextInput
        ref={ref}
        role="searchbox"
        aria-label={t('acupoints.explore.searchLabel')}
        placeholder={t('acupoints.explore.searchPlaceholder')}
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.accent}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        keyboardAppearance="dark"
        maxFontSizeMultiplier={MAX_INPUT_FONT_SCALE}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          isClearable && styles.clearableInput,
          isFocused && styles.focusedInput,
        ]}
      />
      <View style={styles.icon}>
        <Icon name="search" size={18} color="textSecondary" />
      </View>
      {isClearable && (
        <IconButton
          icon="close-circle"
          label={t('acupoints.explore.clearSearch')}
          preset="plain"
          onPress={onClear}
          style={styles.clearButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { justifyContent: 'center' },
  input: {
    minHeight: 48,
    paddingLeft: sizes.touchTarget,
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.input,
    color: colors.textPrimary,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  clearableInput: { paddingRight: sizes.touchTarget },
  focusedInput: { borderColor: colors.accent },
  icon: { position: 'absolute', left: spacing.lg, pointerEvents: 'none' },
  clearButton: { position: 'absolute', right: 2 },
});
