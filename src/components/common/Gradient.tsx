import { type ReactNode, useId } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Defs, LinearGradient, RadialGradient, Rect, Stop } from 'react-native-svg';

import { type ColorName, colors } from '@/config/theme';

import { SvgLayer } from './SvgLayer';

const LINEAR_AXES = {
  vertical: { x1: '0%', y1: '0%', x2: '0%', y2: '100%' },
  diagonal: { x1: '25%', y1: '0%', x2: '75%', y2: '100%' },
};

export interface GradientStop {
  offset: number;
  /** An opaque color; `opacity` sets the transparency. */
  color: ColorName;
  opacity?: number;
}

interface GradientProps {
  direction: 'vertical' | 'diagonal' | 'radial';
  stops: readonly GradientStop[];
  style?: StyleProp<ViewStyle>;
}

/** Fills its parent. */
export function Gradient({ direction, stops, style }: GradientProps): ReactNode {
  const gradientId = useId();
  const stopElements = stops.map(({ offset, color, opacity = 1 }) => (
    <Stop key={offset} offset={offset} stopColor={colors[color]} stopOpacity={opacity} />
  ));

  return (
    <SvgLayer style={style}>
      <Defs>
        {direction === 'radial' ? (
          <RadialGradient id={gradientId}>{stopElements}</RadialGradient>
        ) : (
          <LinearGradient id={gradientId} {...LINEAR_AXES[direction]}>
            {stopElements}
          </LinearGradient>
        )}
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
    </SvgLayer>
  );
}
