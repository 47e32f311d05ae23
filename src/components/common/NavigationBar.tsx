import { type ReactNode, use } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, sizes, spacing } from '@/config/theme';
import { useTranslation } from '@/context/LocaleProvider';
import { useRootNavigation } from '@/hooks/useRootNavigation';

import { IconButton } from './IconButton';
import { IsScrolledContext } from './IsScrolledContext';
import { Text } from './Text';

interface NavigationBarProps {
  title?: string;
  /** Back is at the start of the bar and Close at its end. Both leave the screen. */
  exitButton?: 'back' | 'close';
  trailing?: ReactNode;
  /** Overlaps a picture at the start of the content. Its background and title appear on scroll. */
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
  const isScrolled = use(IsScrolledContext);
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.bar, isFloating && styles.floating]}>
      {isFloating && isScrolled && (
        <View style={[StyleSheet.absoluteFill, styles.background, { top: -insets.top }]} />
      )}
      <View style={styles.slot}>
        {exitButton === 'back' && (
          <IconButton
            icon="chevron-back"
            label={t('common.back')}
            onPress={() => navigation.goBack()}
          />
        )}
      </View>
      {title !== undefined && (!isFloating || isScrolled) && (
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
  background: {
    borderBottomWidth: 1,
    borderBottomColor: colors.inputBorder,
    backgroundColor: colors.backgroundStart,
  },
  slot: { minWidth: sizes.touchTarget },
  title: { flex: 1 },
});
