import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { FaceDiagram } from '@/components/face/FaceDiagram';
import { colors, type Tone } from '@/config/theme';
import { DIAGRAM_CROPS } from '@/face/diagram';
import type { FacePath } from '@/face/facePath';
import { useLayoutSize } from '@/hooks/useLayoutSize';

const CORNERS_VIEW_BOX = '0 0 84 100';
const CORNERS_PATH =
  'M2 20V14Q2 6 10 6H16M68 6H74Q82 6 82 14V20M82 80V86Q82 94 74 94H68M16 94H10Q2 94 2 86V80';

interface ViewfinderPictureProps {
  path: FacePath;
  tone: Tone;
}

/** The face diagram inside viewfinder corners. Takes the free height of its parent. */
export function ViewfinderPicture({ path, tone }: ViewfinderPictureProps): ReactNode {
  const { size, onLayout } = useLayoutSize();

  return (
    <View aria-hidden onLayout={onLayout} style={styles.picture}>
      {size && (
        <>
          <FaceDiagram
            {...size}
            crop={DIAGRAM_CROPS.head}
            stillPaths={[path]}
            hasFadedEdges
            style={StyleSheet.absoluteFill}
          />
          <Svg {...size} viewBox={CORNERS_VIEW_BOX} style={StyleSheet.absoluteFill}>
            <Path d={CORNERS_PATH} fill="none" stroke={colors[tone]} strokeLinecap="round" />
          </Svg>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { flexGrow: 1, minHeight: 100 },
});
