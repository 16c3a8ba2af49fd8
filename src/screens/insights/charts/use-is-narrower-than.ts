import { useWindowDimensions } from 'react-native';

/** Compares the window with `minWidth`, which grows with the text size. */
export function useIsNarrowerThan(minWidth: number): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width < minWidth * fontScale;
}
