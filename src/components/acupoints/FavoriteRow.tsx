import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { colors, radii, spacing } from '@/config/theme';
import type { AcupointId } from '@/content/acupointIds';
import { getAcupoint } from '@/content/acupoints';
import { useTranslation } from '@/context/LocaleProvider';
import type { ChangeFavorite } from '@/hooks/useFavoriteActions';

import { AcupointRow } from './AcupointRow';

const ACTION_WIDTH = 104;
const MAX_LABEL_FONT_SCALE = 1.5;

interface RemoveActionProps {
  translation: SharedValue<number>;
  onPress: () => void;
}

function RemoveAction({ translation, onPress }: RemoveActionProps): ReactNode {
  const { t } = useTranslation();
  // The button moves with the row, because it would show through a translucent card.
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: Math.max(0, ACTION_WIDTH + translation.get()) }],
  }));

  return (
    <View aria-hidden style={styles.action}>
      <Animated.View style={[styles.fill, slideStyle]}>
        <Touchable tabIndex={-1} onPress={onPress} style={styles.button}>
          <Icon name="trash-outline" />
          <Text variant="label" maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
            {t('acupoints.favorites.swipeAction')}
          </Text>
        </Touchable>
      </Animated.View>
    </View>
  );
}

interface FavoriteRowProps {
  acupointId: AcupointId;
  onFavoriteChange: ChangeFavorite;
}

/** Swiping left reveals Remove. Screen readers skip that action and use the row's heart. */
export function FavoriteRow({ acupointId, onFavoriteChange }: FavoriteRowProps): ReactNode {
  // Releasing the pointer at the end of a swipe must not open the point.
  const [isSwiped, setIsSwiped] = useState(false);

  return (
    <ReanimatedSwipeable
      overshootFriction={8}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
      renderRightActions={(_progress, translation) => (
        <RemoveAction
          translation={translation}
          onPress={() => onFavoriteChange({ acupointId, isFavorite: false })}
        />
      )}
      containerStyle={styles.container}
    >
      <AcupointRow
        acupoint={getAcupoint(acupointId)}
        isLinkDisabled={isSwiped}
        onFavoriteChange={onFavoriteChange}
      />
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'visible' },
  action: { width: ACTION_WIDTH, paddingLeft: spacing.sm },
  fill: { flex: 1 },
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.destructive,
  },
});
