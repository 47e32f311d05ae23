import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { type ColorName, colors } from '@/config/theme';

export type IconName = IoniconsIconName | 'gua-sha';

/** The outline of the gua sha tool in a 48 × 48 view box. */
export const GUA_SHA_OUTLINE =
  'M4 22C2 14 9 9 15 12C17 13 19 12 20 10C24 3 35 4 36 13C37 21 39 26 43 32C47 38 43 43 36 43C22 43 7 35 4 22Z';
const GUA_SHA_HIGHLIGHT = 'M10 22C12 29 19 34 27 36';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Hidden from screen readers: the control that contains it carries the label. */
export function Icon({ name, size = 20, color = 'textPrimary' }: IconProps): ReactNode {
  const tint = colors[color];

  return (
    <View aria-hidden>
      {name === 'gua-sha' ? (
        <Svg width={size} height={size} viewBox="0 0 48 48">
          <Path
            d={GUA_SHA_OUTLINE}
            fill={tint}
            fillOpacity={0.22}
            stroke={tint}
            strokeWidth={3}
            strokeLinejoin="round"
          />
          <Path
            d={GUA_SHA_HIGHLIGHT}
            fill="none"
            stroke={tint}
            strokeOpacity={0.6}
            strokeWidth={2.4}
            strokeLinecap="round"
          />
        </Svg>
      ) : (
        <Ionicons name={name} size={size} color={tint} />
      )}
    </View>
  );
}
