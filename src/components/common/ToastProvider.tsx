import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, sizes, spacing } from '@/config/theme';
import { type Toast, ToastContext } from '@/context/ToastContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { Text } from './Text';
import { TextLink } from './TextLink';

const TOAST_DURATION_MS = 6000;
/** Positions the toast above the tab bar or a one-button footer. */
const BOTTOM_OFFSET = 88;

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const [toast, setToast] = useState<Toast | null>(null);
  const insets = useSafeAreaInsets();
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return undefined;
    const timeoutId = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  function runAction(): void {
    setToast(null);
    toast?.action?.onPress();
  }

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <View style={[styles.toast, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
          <Text color="textPrimary" style={styles.message}>
            {toast.message}
          </Text>
          {toast.action && <TextLink label={toast.action.label} onPress={runAction} />}
        </View>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: spacing.screen,
    right: spacing.screen,
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.accentBorder,
    backgroundColor: colors.surfaceHighlight,
  },
  message: { flex: 1, paddingVertical: spacing.md },
});
