import { colors } from '@/config/theme';
import type { MotionType } from '@/face/facePath';
import type { LayerName } from '@/face/overlayLayers';

export const LAYER_PATH_PROPS = {
  fill: 'none',
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
} as const;

export function getMotionTint(motionType: MotionType): string {
  return motionType === 'press' ? colors.jade : colors.accent;
}

export function getLayerColors(tint: string): Record<LayerName, string> {
  return {
    band: tint,
    outline: colors.backgroundEnd,
    guideDots: colors.textPrimary,
    arrowhead: colors.textPrimary,
    startDot: tint,
    trailOutline: colors.backgroundEnd,
    trail: tint,
    halo: tint,
    marker: tint,
    markerCore: colors.textPrimary,
  };
}
