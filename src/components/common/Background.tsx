import type { ReactNode } from 'react';
import { type StyleProp, useWindowDimensions, type ViewStyle } from 'react-native';

import { GradientRect, type GradientStop } from './Gradient';
import { MaskedSvgLayer, type MaskStop } from './MaskedSvgLayer';
import { SvgLayer } from './SvgLayer';

const BACKGROUND_STOPS: readonly GradientStop[] = [
  { offset: 0, color: 'backgroundStart' },
  { offset: 0.5, color: 'backgroundMiddle' },
  { offset: 1, color: 'backgroundEnd' },
];

function BackgroundRect({ screenY }: { screenY: number }): ReactNode {
  const { height } = useWindowDimensions();

  return (
    <GradientRect
      direction="diagonal"
      stops={BACKGROUND_STOPS}
      transform={`translate(0 ${-screenY})`}
      height={height}
    />
  );
}

/** The gradient behind a Screen. */
export function Background(): ReactNode {
  return (
    <SvgLayer>
      <BackgroundRect screenY={0} />
    </SvgLayer>
  );
}

interface BackgroundFadeProps {
  /** The distance from the top of the Screen to the top of this layer. */
  screenY: number;
  stops: readonly MaskStop[];
  style: StyleProp<ViewStyle>;
}

/** Fades the content below it by drawing the same region of Background through a mask. */
export function BackgroundFade({ screenY, stops, style }: BackgroundFadeProps): ReactNode {
  return (
    <MaskedSvgLayer stops={stops} style={style}>
      <BackgroundRect screenY={screenY} />
    </MaskedSvgLayer>
  );
}
