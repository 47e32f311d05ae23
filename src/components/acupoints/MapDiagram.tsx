import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Path } from 'react-native-svg';

import { SvgLayer } from '@/components/common/SvgLayer';
import { LAYER_PATH_PROPS } from '@/components/face/overlayStyle';
import { type ColorName, colors } from '@/config/theme';
import type { Acupoint } from '@/content/acupoints';
import { useTranslation } from '@/context/LocaleProvider';
import { findNearestAcupoint, getAcupointMarkers, MAP_CROP } from '@/domain/acupointMarkers';
import { getDiagramFrame } from '@/face/diagram';
import type { Point, Size } from '@/face/point';
import { formatDot } from '@/face/svgPath';

import { AcupointDiagram } from './AcupointDiagram';

const DOT_OUTLINE_WIDTH = 1;
/** Fractions of the diagram's width. */
const LOCKED_DOT_DIAMETER = 0.013;
const UNLOCKED_DOT_DIAMETER = 0.016;

interface DotsProps {
  centers: readonly Point[];
  diameter: number;
  color: ColorName;
}

function Dots({ centers, diameter, color }: DotsProps): ReactNode {
  if (centers.length === 0) return null;
  const pathProps = { ...LAYER_PATH_PROPS, d: centers.map(formatDot).join('') };

  return (
    <>
      <Path {...pathProps} stroke={colors.input} strokeWidth={diameter + 2 * DOT_OUTLINE_WIDTH} />
      <Path {...pathProps} stroke={colors[color]} strokeWidth={diameter} />
    </>
  );
}

interface MapDiagramProps {
  size: Size;
  selectedAcupoint: Acupoint;
  isLocked: (acupoint: Acupoint) => boolean;
  onSelect: (acupoint: Acupoint) => void;
}

/** Shows every point and selects the one nearest to a tap. Screen readers use the cards instead. */
export function MapDiagram({
  size,
  selectedAcupoint,
  isLocked,
  onSelect,
}: MapDiagramProps): ReactNode {
  const { t } = useTranslation();
  const frame = getDiagramFrame(MAP_CROP, size);
  const markers = getAcupointMarkers(frame);
  const unselectedMarkers = markers.filter(({ acupoint }) => acupoint !== selectedAcupoint);

  function selectNearestAcupoint(position: Point): void {
    const acupoint = findNearestAcupoint(markers, position);
    if (acupoint) onSelect(acupoint);
  }

  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .withTestId('map-tap')
    .onStart(selectNearestAcupoint);

  return (
    <GestureDetector gesture={tapGesture} touchAction="pan-y">
      <View
        accessible
        role="img"
        aria-label={t('acupoints.map.diagramLabel', { name: t(selectedAcupoint.nameKey) })}
        style={StyleSheet.absoluteFill}
      >
        <AcupointDiagram {...size} acupoint={selectedAcupoint} crop={MAP_CROP} />
        <SvgLayer>
          <Dots
            centers={unselectedMarkers.filter(({ acupoint }) => isLocked(acupoint))}
            diameter={LOCKED_DOT_DIAMETER * frame.width}
            color="textSecondary"
          />
          <Dots
            centers={unselectedMarkers.filter(({ acupoint }) => !isLocked(acupoint))}
            diameter={UNLOCKED_DOT_DIAMETER * frame.width}
            color="accent"
          />
        </SvgLayer>
      </View>
    </GestureDetector>
  );
}
