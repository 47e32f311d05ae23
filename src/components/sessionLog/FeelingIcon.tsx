import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { type ColorName, colors } from '@/config/theme';
import type { Feeling } from '@/domain/sessionLog';

const OPEN_EYES = 'M11.5 12v2M20.5 12v2';
const CLOSED_EYES = 'M9 12.5q2.5 2.6 5 0M18 12.5q2.5 2.6 5 0';
const SQUINTING_EYES = 'M10 11l3 2-3 2M22 11l-3 2 3 2';

/** SVG path data in a 32 × 32 view box. */
const FACE_FEATURES: Record<Feeling, { eyes: string; mouth: string }> = {
  1: { eyes: SQUINTING_EYES, mouth: 'M11 22.5q5-5.5 10 0' },
  2: { eyes: OPEN_EYES, mouth: 'M11.5 21.5q4.5-2.8 9 0' },
  3: { eyes: OPEN_EYES, mouth: 'M11.5 20.5h9' },
  4: { eyes: CLOSED_EYES, mouth: 'M11.5 19.5q4.5 3.6 9 0' },
  5: { eyes: CLOSED_EYES, mouth: 'M10.5 18.5h11a5.5 5.2 0 0 1-11 0z' },
};

interface FeelingIconProps {
  feeling: Feeling;
  size?: number;
  color?: ColorName;
}

/** Hidden from screen readers: the control or row that contains it names the feeling. */
export function FeelingIcon({ feeling, size = 32, color = 'accent' }: FeelingIconProps): ReactNode {
  const { eyes, mouth } = FACE_FEATURES[feeling];

  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 32 32">
        <G
          fill="none"
          stroke={colors[color]}
          strokeWidth={1.7}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Circle cx={16} cy={16} r={14} />
          <Path d={eyes + mouth} />
        </G>
      </Svg>
    </View>
  );
}
