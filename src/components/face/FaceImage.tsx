import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { Image as SvgImage } from 'react-native-svg';

import { MaskedSvgLayer, type MaskStop } from '@/components/common/MaskedSvgLayer';
import type { DiagramFrame } from '@/face/diagram';
import faceImage from '@assets/images/face.webp';

const FADE_STOPS: readonly MaskStop[] = [
  { offset: 0, opacity: 0 },
  { offset: 0.12, opacity: 1 },
  { offset: 0.86, opacity: 1 },
  { offset: 1, opacity: 0 },
];

interface FaceImageProps {
  frame: DiagramFrame;
}

export function FaceImage({ frame: { x, y, width, height } }: FaceImageProps): ReactNode {
  return (
    <Image
      source={faceImage}
      cachePolicy="memory"
      style={{ position: 'absolute', left: x, top: y, width, height }}
    />
  );
}

/** Fades into any background at the top and bottom of its parent; expo-image has no alpha mask. */
export function FadedFaceImage({ frame }: FaceImageProps): ReactNode {
  return (
    <MaskedSvgLayer stops={FADE_STOPS}>
      <SvgImage {...frame} href={faceImage} />
    </MaskedSvgLayer>
  );
}
