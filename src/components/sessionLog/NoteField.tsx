import { type ReactNode, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { Text } from '@/components/common/Text';
import { colors, radii, spacing } from '@/config/theme';
import { MAX_FONT_SCALE, typography } from '@/config/typography';
import { useTranslation } from '@/context/LocaleProvider';
import { MAX_NOTE_LENGTH } from '@/domain/sessionLog';
import { useAnnouncement } from '@/hooks/useAnnouncement';

/** Fixed, so that a long note scrolls inside the field and does not grow under the keyboard. */
const INPUT_HEIGHT = 84;

interface NoteFieldProps {
  initialNote: string;
  /** In code points. */
  noteLength: number;
  onChange: (note: string) => void;
}

export function NoteField({ initialNote, noteLength, onChange }: NoteFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const isTooLong = noteLength > MAX_NOTE_LENGTH;
  const errorMessage = isTooLong ? t('feedback.note.tooLong') : undefined;
  useAnnouncement(errorMessage);

  return (
    <View
      style={[styles.field, isFocused && styles.focusedField, isTooLong && styles.invalidField]}
    >
      {/* No `value` and no `maxLength`: either can interrupt IME composition on iOS. */}
      <TextInput
        aria-label={t('feedback.note.label')}
        defaultValue={initialNote}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        multiline
        placeholder={t('feedback.note.placeholder')}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.accent}
        keyboardAppearance="dark"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.input}
      />
      <View style={styles.footer}>
        <Text variant="caption" color="rose">
          {errorMessage}
        </Text>
        <Text variant="caption" color={isTooLong ? 'rose' : 'textSecondary'}>
          {`${noteLength} / ${MAX_NOTE_LENGTH}`}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.input,
  },
  focusedField: { borderColor: colors.accent },
  invalidField: { borderColor: colors.rose },
  input: {
    ...typography.body,
    height: INPUT_HEIGHT,
    paddingHorizontal: spacing.md,
    marginTop: spacing.md,
    paddingTop: 0,
    // The field's border indicates focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
    color: colors.textPrimary,
    textAlignVertical: 'top',
  },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.sm,
  },
});
