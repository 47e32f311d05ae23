import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, type Tone, tones } from '@/config/theme';

import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({
  icon,
  tone = 'accent',
  size = sizes.touchTarget,
}: IconTileProps): ReactNode {
  const borderRadius = (radii.tile * size) / sizes.touchTarget;

  return (
    <View style={[styles.tile, tones[tone], { width: size, height: size, borderRadius }]}>
      <Icon name={icon} size={Math.round(size * 0.48)} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderWidth: 1 },
});
