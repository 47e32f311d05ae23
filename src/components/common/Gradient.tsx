import { type ReactNode, useId } from 'react';
import type { ViewProps } from 'react-native';
import { Defs, LinearGradient, RadialGradient, Rect, type RectProps, Stop } from 'react-native-svg';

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
}

/** Must be a descendant of an Svg, which it fills unless `transform` or `height` is set. */
export function GradientRect({
  direction,
  stops,
  ...rectProps
}: GradientProps & Pick<RectProps, 'transform' | 'height'>): ReactNode {
  const gradientId = useId();
  const stopElements = stops.map(({ offset, color, opacity = 1 }) => (
    <Stop key={offset} offset={offset} stopColor={colors[color]} stopOpacity={opacity} />
  ));

  return (
    <>
      <Defs>
        {direction === 'radial' ? (
          <RadialGradient id={gradientId}>{stopElements}</RadialGradient>
        ) : (
          <LinearGradient id={gradientId} {...LINEAR_AXES[direction]}>
            {stopElements}
          </LinearGradient>
        )}
      </Defs>
      <Rect width="100%" height="100%" {...rectProps} fill={`url(#${gradientId})`} />
    </>
  );
}

/** Fills its parent. */
export function Gradient({
  style,
  ...gradientProps
}: GradientProps & Pick<ViewProps, 'style'>): ReactNode {
  return (
    <SvgLayer style={style}>
      <GradientRect {...gradientProps} />
    </SvgLayer>
  );
}

/** A radial gradient from `opacity` at the center to transparent at the edges of its parent. */
export function Glow({ color, opacity }: { color: ColorName; opacity: number }): ReactNode {
  const stops = [
    { offset: 0, color, opacity },
    { offset: 1, color, opacity: 0 },
  ];

  return <Gradient direction="radial" stops={stops} />;
}
