import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Text as SvgText } from 'react-native-svg';

import { GUA_SHA_OUTLINE } from '@/components/common/Icon';
import { colors, radii } from '@/config/theme';
import { typography } from '@/config/typography';

export const TOOL_TOPICS = ['angle', 'longEdge', 'notch', 'pressure'] as const;
type ToolTopic = (typeof TOOL_TOPICS)[number];

const TOOL_ANGLE_DEGREES = 15;

// Segments of GUA_SHA_OUTLINE.
const LONG_EDGE_SEGMENT = 'M36 43C22 43 7 35 4 22';
const NOTCH_SEGMENT = 'M12.5 11.2Q14 11.4 15 12C17 13 19 12 20 10Q20.7 8.7 22 7.6';

/** The tool in cross-section, with its edge on the skin at (12, 48). */
function SideView({ children }: { children: ReactNode }): ReactNode {
  return (
    <>
      <Path d="M0 48h92v20H0z" fill={colors.surfaceHighlight} />
      <Path d="M0 48H92" stroke={colors.textSecondary} />
      <Path
        d="M13 42h64a3 3 0 0 1 0 6H13a3 3 0 0 1 0-6z"
        fill={colors.jadeBorder}
        stroke={colors.jade}
        transform={`rotate(${-TOOL_ANGLE_DEGREES} 12 48)`}
      />
      {children}
    </>
  );
}

function TopView({ highlightedSegment }: { highlightedSegment: string }): ReactNode {
  return (
    <G transform="translate(16 4) scale(1.25)">
      <Path d={GUA_SHA_OUTLINE} fill={colors.jadeBorder} stroke={colors.jade} strokeWidth={1.2} />
      <Path d={highlightedSegment} stroke={colors.track} strokeWidth={9} />
      <Path d={highlightedSegment} stroke={colors.textPrimary} strokeWidth={3} />
    </G>
  );
}

const DRAWINGS: Record<ToolTopic, ReactNode> = {
  angle: (
    <SideView>
      <Path d="M72 48A60 60 0 0 0 70 32.5" stroke={colors.textPrimary} />
      <SvgText
        transform="translate(60 63)"
        fill={colors.textPrimary}
        fontFamily={typography.label.fontFamily}
        fontSize={typography.label.fontSize}
      >
        {`${TOOL_ANGLE_DEGREES}°`}
      </SvgText>
    </SideView>
  ),
  longEdge: <TopView highlightedSegment={LONG_EDGE_SEGMENT} />,
  notch: <TopView highlightedSegment={NOTCH_SEGMENT} />,
  // A drop of oil above the tool, and the direction of travel below it.
  pressure: (
    <SideView>
      <Path
        d="M24 9q6 8 6 12a6 6 0 0 1-12 0q0-4 6-12z"
        fill={colors.amberBorder}
        stroke={colors.amber}
      />
      <Path d="M16 58H74m-5-4l5 4-5 4" stroke={colors.textPrimary} />
    </SideView>
  ),
};

export function ToolIllustration({ topic }: { topic: ToolTopic }): ReactNode {
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width={92} height={68}>
        <G fill="none" strokeWidth={1.5} strokeLinecap="round" strokeLinejoin="round">
          {DRAWINGS[topic]}
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radii.tile, backgroundColor: colors.input, overflow: 'hidden' },
});
