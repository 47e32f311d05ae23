import type { ReactNode } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { colors } from '@/config/theme';

import type { IconName } from './Icon';
import { ListRow } from './ListRow';

const TRACK_COLORS = { false: colors.track, true: colors.accentDeep };

interface SwitchRowProps {
  icon: IconName;
  title: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A ListRow that acts as one switch: the platform's own switch is under 44 pt high. */
export function SwitchRow({ icon, title, isOn, onChange }: SwitchRowProps): ReactNode {
  return (
    <ListRow
      role="switch"
      aria-label={title}
      aria-checked={isOn}
      icon={icon}
      title={title}
      onPress={() => onChange(!isOn)}
      trailing={
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={isOn}
            trackColor={TRACK_COLORS}
            thumbColor={colors.textPrimary}
            ios_backgroundColor={colors.track}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});
