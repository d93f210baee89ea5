import { useWindowDimensions } from 'react-native';

const REGULAR_MIN_WIDTH = 375;
const REGULAR_MIN_HEIGHT = 720;

/** Returns whether the window is that of a small phone. */
export function useIsCompact(): boolean {
  const { width, height } = useWindowDimensions();
  return width < REGULAR_MIN_WIDTH || height < REGULAR_MIN_HEIGHT;
}
