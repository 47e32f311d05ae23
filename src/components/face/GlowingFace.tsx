import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Glow } from '@/components/common/Gradient';
import { colors, type Tone } from '@/config/theme';
import { type FacePathId, getFacePath } from '@/content/facePaths';
import { DIAGRAM_CROPS } from '@/face/diagram';
import { useLayoutSize } from '@/hooks/useLayoutSize';

import { FaceDiagram } from './FaceDiagram';

interface GlowingFaceProps {
  pathIds: readonly FacePathId[];
  /** The color of the paths and the glow. */
  tone: Tone;
  /** Must give the picture a height, which the face fills. */
  style: StyleProp<ViewStyle>;
}

export function GlowingFace({ pathIds, tone, style }: GlowingFaceProps): ReactNode {
  const { size, onLayout } = useLayoutSize();

  return (
    <View onLayout={onLayout} style={style}>
      <View style={styles.glow}>
        <Glow color={tone} opacity={0.3} />
      </View>
      {size && (
        <FaceDiagram
          {...size}
          crop={DIAGRAM_CROPS.face}
          stillPaths={pathIds.map(getFacePath)}
          stillPathColor={colors[tone]}
          hasFadedEdges
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  glow: { position: 'absolute', height: '100%', aspectRatio: 1.35, alignSelf: 'center' },
});
