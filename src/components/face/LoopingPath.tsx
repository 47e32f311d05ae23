import type { ReactNode } from 'react';
import { useDerivedValue } from 'react-native-reanimated';

import type { OverlayAnchors } from '@/face/overlayAnchors';
import { useLoopingProgress } from '@/hooks/useLoopingProgress';

import { PathOverlay } from './PathOverlay';

interface LoopingPathProps {
  anchors: OverlayAnchors;
  tempoSec: number;
}

export function LoopingPath({ anchors, tempoSec }: LoopingPathProps): ReactNode {
  const sharedAnchors = useDerivedValue<OverlayAnchors | null>(() => anchors);
  const repProgress = useLoopingProgress(tempoSec);

  return (
    <PathOverlay
      motionType={anchors.motionType}
      anchors={sharedAnchors}
      repProgress={repProgress}
    />
  );
}
