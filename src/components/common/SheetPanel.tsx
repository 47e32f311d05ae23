import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, sizes, spacing, type Tone } from '@/config/theme';

import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { SheetSurface } from './SheetSurface';
import { Text } from './Text';

export interface SheetPanelProps {
  icon?: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  messageVariant?: 'body' | 'bodyLarge';
  onClose: () => void;
  /** Options or buttons. One of them closes the sheet, since screen readers skip the backdrop. */
  children: ReactNode;
}

/** The backdrop and content of a Sheet, also the whole of a route that is presented as one. */
export function SheetPanel({
  icon,
  tone,
  title,
  message,
  messageVariant,
  onClose,
  children,
}: SheetPanelProps): ReactNode {
  const insets = useSafeAreaInsets();

  return (
    <View
      aria-modal
      onAccessibilityEscape={onClose}
      style={[styles.backdrop, { paddingTop: insets.top + sizes.touchTarget }]}
    >
      <Pressable
        accessible={false}
        importantForAccessibility="no"
        onPress={onClose}
        style={StyleSheet.absoluteFill}
      />
      <SheetSurface>
        {icon && <IconTile icon={icon} tone={tone} />}
        <View style={styles.group}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {message !== undefined && <Text variant={messageVariant}>{message}</Text>}
        </View>
        <View style={styles.group}>{children}</View>
      </SheetSurface>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.backdrop },
  group: { gap: spacing.sm },
});
