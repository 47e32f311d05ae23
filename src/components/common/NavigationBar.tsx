import { type ReactNode, use } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/config/theme';
import { IsScrolledContext } from '@/context/IsScrolledContext';
import { useTranslation } from '@/context/LocaleProvider';
import { useRootNavigation } from '@/hooks/useRootNavigation';

import { BackgroundFade } from './Background';
import { IconButton } from './IconButton';
import type { MaskStop } from './MaskedSvgLayer';
import { Text } from './Text';

/** The bar does not scroll, so its title grows less than other text. */
const MAX_TITLE_FONT_SCALE = 1.2;

const BACKGROUND_STOPS: readonly MaskStop[] = [
  { offset: 0.75, opacity: 1 },
  { offset: 1, opacity: 0 },
];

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
        <BackgroundFade screenY={insets.top} stops={BACKGROUND_STOPS} style={styles.background} />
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
        <Text
          role="heading"
          variant="button"
          align="center"
          maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
          style={styles.title}
        >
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
  background: { bottom: -spacing.md },
  slot: { minWidth: sizes.touchTarget },
  title: { flex: 1 },
});
