import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { SvgLayer } from '@/components/common/SvgLayer';
import { type DiagramCrop, getDiagramFrame, getDiagramLandmarks } from '@/face/diagram';
import type { FacePath } from '@/face/facePath';
import { getOverlayAnchors } from '@/face/overlayAnchors';

import { FaceImage, FadedFaceImage } from './FaceImage';
import { LoopingPath } from './LoopingPath';
import { StillPath } from './StillPath';

interface FaceDiagramProps {
  width: number;
  height: number;
  crop: DiagramCrop;
  stillPaths?: readonly FacePath[];
  stillPathColor?: string;
  animation?: { path: FacePath; tempoSec: number };
  hasFadedEdges?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The bundled face with paths drawn over it. Hidden from screen readers. */
export function FaceDiagram({
  width,
  height,
  crop,
  stillPaths,
  stillPathColor,
  animation,
  hasFadedEdges = false,
  style,
}: FaceDiagramProps): ReactNode {
  const frame = getDiagramFrame(crop, { width, height });
  const landmarks = getDiagramLandmarks(frame);

  return (
    <View aria-hidden style={[styles.diagram, { width, height }, style]}>
      {hasFadedEdges ? <FadedFaceImage frame={frame} /> : <FaceImage frame={frame} />}
      {stillPaths && (
        <SvgLayer>
          {stillPaths.map((path) => (
            <StillPath
              key={path.id}
              anchors={getOverlayAnchors(path, landmarks)}
              color={stillPathColor}
            />
          ))}
        </SvgLayer>
      )}
      {animation && (
        <LoopingPath
          anchors={getOverlayAnchors(animation.path, landmarks)}
          tempoSec={animation.tempoSec}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  diagram: { overflow: 'hidden', pointerEvents: 'none' },
});
