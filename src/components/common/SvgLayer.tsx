import { type ReactNode, useRef, useState } from 'react';
import {
  type LayoutChangeEvent,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import Svg from 'react-native-svg';

interface SvgLayerProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** An SVG canvas that fills its parent and ignores touches and screen readers. */
export function SvgLayer({ children, style }: SvgLayerProps): ReactNode {
  const [resizeCount, setResizeCount] = useState(0);
  const lastSizeRef = useRef<string>(null);

  // On a phone, a shape with a percentage size keeps its first size until the Svg remounts.
  function countResize({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const size = `${Math.round(layout.width)}x${Math.round(layout.height)}`;
    if (size !== (lastSizeRef.current ?? size)) setResizeCount((count) => count + 1);
    lastSizeRef.current = size;
  }

  return (
    <View aria-hidden onLayout={countResize} style={[StyleSheet.absoluteFill, styles.layer, style]}>
      <Svg key={resizeCount} width="100%" height="100%">
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { pointerEvents: 'none' },
});
