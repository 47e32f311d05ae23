import { Image } from 'expo-image';
import { type ReactNode, useId } from 'react';
import { Defs, Image as SvgImage, LinearGradient, Mask, Rect, Stop } from 'react-native-svg';

import { SvgLayer } from '@/components/common/SvgLayer';
import type { DiagramFrame } from '@/face/diagram';
import faceImage from '@assets/images/face.webp';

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
  const gradientId = useId();
  const maskId = useId();

  return (
    <SvgLayer>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset={0} stopColor="white" stopOpacity={0} />
          <Stop offset={0.12} stopColor="white" />
          <Stop offset={0.86} stopColor="white" />
          <Stop offset={1} stopColor="white" stopOpacity={0} />
        </LinearGradient>
        <Mask id={maskId} maskUnits="userSpaceOnUse">
          <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
        </Mask>
      </Defs>
      <SvgImage {...frame} href={faceImage} mask={`url(#${maskId})`} />
    </SvgLayer>
  );
}
