import { memo, useId } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Defs, LinearGradient, Rect, Stop, Svg } from 'react-native-svg';

type VerticalGradientProps = { topColor: string; topOpacity?: number; bottomColor: string };

/** Fills its parent. */
export const VerticalGradient = memo(function VerticalGradient({
  topColor,
  topOpacity = 1,
  bottomColor,
}: VerticalGradientProps): ReactElement {
  const id = useId();
  return (
    <View aria-hidden style={styles.layer}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={topColor} stopOpacity={topOpacity} />
            <Stop offset="1" stopColor={bottomColor} />
          </LinearGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${id})`} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
