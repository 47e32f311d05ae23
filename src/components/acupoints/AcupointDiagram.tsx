import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { FaceDiagram } from '@/components/face/FaceDiagram';
import type { Acupoint } from '@/content/acupoints';
import type { DiagramCrop } from '@/face/diagram';
import type { Size } from '@/face/point';

const PULSE_PERIOD_SECONDS = 2.4;

interface AcupointDiagramProps extends Size {
  acupoint: Acupoint;
  crop: DiagramCrop;
}

/** The face with one point, which pulses unless Reduce Motion is on. */
export function AcupointDiagram({
  acupoint: { path },
  ...diagramProps
}: AcupointDiagramProps): ReactNode {
  const isMotionReduced = useReducedMotion();

  return (
    <FaceDiagram
      {...diagramProps}
      stillPaths={isMotionReduced ? [path] : undefined}
      animation={isMotionReduced ? undefined : { path, tempoSec: PULSE_PERIOD_SECONDS }}
      hasFadedEdges
    />
  );
}
