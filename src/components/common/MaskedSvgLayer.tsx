import { type ReactNode, useId } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Defs, G, LinearGradient, Mask, Rect, Stop } from 'react-native-svg';

import { SvgLayer } from './SvgLayer';

export interface MaskStop {
  /** A fraction of the layer's height. */
  offset: number;
  opacity: number;
}

interface MaskedSvgLayerProps {
  stops: readonly MaskStop[];
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** An SvgLayer whose opacity follows `stops` from top to bottom. */
export function MaskedSvgLayer({ stops, children, style }: MaskedSvgLayerProps): ReactNode {
  const gradientId = useId();
  const maskId = useId();

  return (
    <SvgLayer style={style}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          {stops.map(({ offset, opacity }) => (
            <Stop key={offset} offset={offset} stopColor="white" stopOpacity={opacity} />
          ))}
        </LinearGradient>
        <Mask id={maskId} maskUnits="userSpaceOnUse">
          <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
        </Mask>
      </Defs>
      <G mask={`url(#${maskId})`}>{children}</G>
    </SvgLayer>
  );
}
