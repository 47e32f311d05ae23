import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { IconName } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import { Text } from '@/components/common/Text';
import { spacing, type Tone } from '@/config/theme';
import type { FacePathId } from '@/content/facePaths';

import { GlowingFace } from './GlowingFace';

const WINDOW_HEIGHT_FRACTION = 0.28;

interface FaceMessageProps {
  pathIds: readonly FacePathId[];
  tone: Tone;
  icon: IconName;
  iconTone?: Tone;
  title?: string;
  message: string;
  /** The next action. */
  children?: ReactNode;
}

/** An empty or success state with a picture of the face, centered in the free space. */
export function FaceMessage({
  pathIds,
  tone,
  icon,
  iconTone = tone,
  title,
  message,
  children,
}: FaceMessageProps): ReactNode {
  const pictureSize = Math.round(useWindowDimensions().height * WINDOW_HEIGHT_FRACTION);

  return (
    <View style={styles.container}>
      <View>
        <GlowingFace
          pathIds={pathIds}
          tone={tone}
          style={{ width: pictureSize, height: pictureSize }}
        />
        <View style={styles.badge}>
          <IconTile icon={icon} tone={iconTone} />
        </View>
      </View>
      <View style={styles.text}>
        {title !== undefined && (
          <Text role="heading" variant="title" align="center">
            {title}
          </Text>
        )}
        <Text variant="bodyLarge" align="center">
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  badge: { position: 'absolute', right: -spacing.sm, bottom: 0 },
  text: { maxWidth: 300, gap: spacing.sm, marginVertical: spacing.md },
});
