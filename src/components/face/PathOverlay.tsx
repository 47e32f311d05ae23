import type { ReactNode } from 'react';
import Animated, {
  type DerivedValue,
  useAnimatedProps,
  useDerivedValue,
} from 'react-native-reanimated';
import { Path } from 'react-native-svg';

import { SvgLayer } from '@/components/common/SvgLayer';
import type { MotionType } from '@/face/facePath';
import type { OverlayAnchors } from '@/face/overlayAnchors';
import {
  getMotionLayers,
  getShapeLayers,
  type LayerName,
  MOTION_LAYER_NAMES,
  type OverlayLayer,
  type OverlayLayers,
  sampleAnchors,
  SHAPE_LAYER_NAMES,
} from '@/face/overlayLayers';

import { getLayerColors, getMotionTint, LAYER_PATH_PROPS } from './overlayStyle';

const AnimatedPath = Animated.createAnimatedComponent(Path);

const HIDDEN_LAYER: OverlayLayer = { d: 'M0 0', strokeWidth: 0, strokeOpacity: 0 };

interface AnimatedLayerProps {
  layers: DerivedValue<OverlayLayers>;
  name: LayerName;
  color: string;
}

function AnimatedLayer({ layers, name, color }: AnimatedLayerProps): ReactNode {
  const animatedProps = useAnimatedProps(() => ({ ...(layers.get()[name] ?? HIDDEN_LAYER) }));

  return (
    <AnimatedPath
      {...LAYER_PATH_PROPS}
      testID={`overlay-${name}`}
      stroke={color}
      animatedProps={animatedProps}
    />
  );
}

interface PathOverlayProps {
  motionType: MotionType;
  /** Null hides the overlay. */
  anchors: DerivedValue<OverlayAnchors | null>;
  /** Runs from 0 to 1 over one rep. */
  repProgress: DerivedValue<number>;
}

/** Animates one path on the UI thread; a change of `anchors` or `repProgress` renders nothing. */
export function PathOverlay({ motionType, anchors, repProgress }: PathOverlayProps): ReactNode {
  const sampledAnchors = useDerivedValue(() => {
    const currentAnchors = anchors.get();
    return currentAnchors && sampleAnchors(currentAnchors);
  });
  const shapeLayers = useDerivedValue(() => {
    const currentAnchors = sampledAnchors.get();
    return currentAnchors ? getShapeLayers(currentAnchors) : {};
  });
  const motionLayers = useDerivedValue(() => {
    const currentAnchors = sampledAnchors.get();
    return currentAnchors ? getMotionLayers(currentAnchors, repProgress.get()) : {};
  });
  const layerColors = getLayerColors(getMotionTint(motionType));

  return (
    <SvgLayer>
      {SHAPE_LAYER_NAMES.map((name) => (
        <AnimatedLayer key={name} layers={shapeLayers} name={name} color={layerColors[name]} />
      ))}
      {MOTION_LAYER_NAMES.map((name) => (
        <AnimatedLayer key={name} layers={motionLayers} name={name} color={layerColors[name]} />
      ))}
    </SvgLayer>
  );
}
