import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { colors, radii, spacing } from '@/config/theme';
import { useTranslation } from '@/context/LocaleProvider';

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

interface SwipeToRemoveProps {
  onRemove: () => void;
  /** Must offer removal without a gesture: screen readers skip the swipe action. */
  children: ReactNode;
}

export function SwipeToRemove({ onRemove, children }: SwipeToRemoveProps): ReactNode {
  return (
    <ReanimatedSwipeable
      overshootFriction={8}
      renderRightActions={(_progress, translation) => (
        <RemoveAction translation={translation} onPress={onRemove} />
      )}
      containerStyle={styles.container}
    >
      {children}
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
