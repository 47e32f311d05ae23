import type { ReactNode, Ref } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { colors, radii, sizes, spacing } from '@/config/theme';
import { typography } from '@/config/typography';
import { useTranslation } from '@/context/LocaleProvider';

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
        maxFontSizeMultiplier={2}
        onChangeText={onChangeText}
        style={styles.input}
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
    paddingHorizontal: sizes.touchTarget,
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.input,
    color: colors.textPrimary,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
  },
  icon: { position: 'absolute', left: spacing.lg, pointerEvents: 'none' },
  clearButton: { position: 'absolute', right: 2 },
});
