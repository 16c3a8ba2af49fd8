import { useWindowDimensions } from 'react-native';

const MIN_SCALED_WIDTH = 300;

/** True when the text is too large, for this screen width, to fit beside a chart. */
export function useHasLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SCALED_WIDTH;
}
