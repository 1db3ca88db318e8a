import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 740;
const MIN_REGULAR_WIDTH = 360;

export function useScreenSize(): { isShort: boolean; isNarrow: boolean } {
  const { width, height } = useWindowDimensions();
  return { isShort: height < MIN_REGULAR_HEIGHT, isNarrow: width < MIN_REGULAR_WIDTH };
}
