import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radii } from '@/config/theme';
import { getPathCrop } from '@/face/diagram';
import type { FacePath } from '@/face/facePath';

import { FaceDiagram } from './FaceDiagram';

const THUMBNAIL_SIZE = 56;
/** A square crop of this height includes both ears. */
const CROP_HEIGHT_FRACTION = 0.5;

export function FaceThumbnail({ path }: { path: FacePath }): ReactNode {
  return (
    <FaceDiagram
      width={THUMBNAIL_SIZE}
      height={THUMBNAIL_SIZE}
      crop={getPathCrop(path, CROP_HEIGHT_FRACTION)}
      stillPaths={[path]}
      style={styles.thumbnail}
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: { borderRadius: radii.tile, backgroundColor: colors.backgroundMiddle },
});
