import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/config/theme';
import { useTranslation } from '@/context/LocaleProvider';
import { useRootNavigation } from '@/hooks/useRootNavigation';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface NavigationBarProps {
  title?: string;
  /** Back is at the start of the bar and Close at its end. Both leave the screen. */
  exitButton?: 'back' | 'close';
  trailing?: ReactNode;
  /** Overlaps the content, for a screen that starts with a picture. */
  isFloating?: boolean;
}

/** The `header` of a pushed Screen. */
export function NavigationBar({
  title,
  exitButton = 'back',
  trailing,
  isFloating = false,
}: NavigationBarProps): ReactNode {
  const navigation = useRootNavigation();
  const { t } = useTranslation();

  return (
    <View style={[styles.bar, isFloating && styles.floating]}>
      <View style={styles.slot}>
        {exitButton === 'back' && (
          <IconButton
            icon="chevron-back"
            label={t('common.back')}
            onPress={() => navigation.goBack()}
          />
        )}
      </View>
      {title !== undefined && (
        <Text role="heading" variant="button" align="center" style={styles.title}>
          {title}
        </Text>
      )}
      <View style={styles.slot}>
        {exitButton === 'close' ? (
          <IconButton icon="close" label={t('common.close')} onPress={() => navigation.goBack()} />
        ) : (
          trailing
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.md,
    pointerEvents: 'box-none',
  },
  floating: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  slot: { minWidth: sizes.touchTarget },
  title: { flex: 1 },
});
