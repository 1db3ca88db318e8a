import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EggCrossSection } from './EggCrossSection';

type EggGroupProps = { size: number; yolkTempsC: number[] };

/** Arranges one to six eggs in a square of `size`, in rows of at most three. */
export function EggGroup({ size, yolkTempsC }: EggGroupProps): ReactElement {
  const columnCount = yolkTempsC.length === 4 ? 2 : Math.min(yolkTempsC.length, 3);
  const height = size * (yolkTempsC.length === 1 ? 0.52 : 0.32);
  return (
    <View style={[styles.group, { width: height * 0.84 * columnCount }]}>
      {yolkTempsC.map((yolkTempC, index) => (
        <EggCrossSection key={index} height={height} yolkTempC={yolkTempC} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
