import { Fragment, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LayoutChangeEvent } from 'react-native';

type FittedSquareProps = {
  minSize: number;
  maxSize: number;
  /** Where the content stands when the free height exceeds `maxSize`. */
  align?: 'center' | 'flex-end';
  children(size: number): ReactNode;
};

/** Takes the free height of its column, and passes on the size of the largest square that fits. */
export function FittedSquare({
  minSize,
  maxSize,
  align = 'center',
  children,
}: FittedSquareProps): ReactElement {
  const [size, setSize] = useState<number | null>(null);

  function updateSize({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (layout.width > 0) setSize(Math.floor(Math.min(layout.width, layout.height, maxSize)));
  }

  return (
    <View onLayout={updateSize} style={[styles.container, { minHeight: minSize }]}>
      <View style={[styles.content, { justifyContent: align }]}>
        {/* A new size remounts the content, so that it does not animate from the old geometry. */}
        {size !== null && <Fragment key={size}>{children(size)}</Fragment>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignSelf: 'stretch' },
  content: { position: 'absolute', inset: 0, alignItems: 'center' },
});
