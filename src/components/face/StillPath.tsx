import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';

import type { OverlayAnchors } from '@/face/overlayAnchors';
import { getStillLayers, MOTION_LAYER_NAMES, SHAPE_LAYER_NAMES } from '@/face/overlayLayers';

import { getLayerColors, getMotionTint, LAYER_PATH_PROPS } from './overlayStyle';

interface StillPathProps {
  anchors: OverlayAnchors;
  /** Defaults to the color of the motion type. */
  color?: string;
}

/** Draws PathOverlay's shapes without animation. Must be a descendant of an Svg. */
export function StillPath({ anchors, color }: StillPathProps): ReactNode {
  const tint = color ?? getMotionTint(anchors.motionType);
  const layerColors = { ...getLayerColors(tint), arrowhead: tint };
  const layers = getStillLayers(anchors);

  return [...SHAPE_LAYER_NAMES, ...MOTION_LAYER_NAMES].map(
    (name) =>
      layers[name] && (
        <Path key={name} {...LAYER_PATH_PROPS} {...layers[name]} stroke={layerColors[name]} />
      ),
  );
}
