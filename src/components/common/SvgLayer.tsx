import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg from 'react-native-svg';

interface SvgLayerProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** An SVG canvas that fills its parent and ignores touches and screen readers. */
export function SvgLayer({ children, style }: SvgLayerProps): ReactNode {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.layer, style]}>
      <Svg width="100%" height="100%">
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { pointerEvents: 'none' },
});
