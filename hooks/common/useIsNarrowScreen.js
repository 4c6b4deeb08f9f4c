import { useWindowDimensions } from 'react-native';

const MIN_SCALED_WINDOW_WIDTH = 350;

/** True on a small phone or with large text, where a row has no width for decoration. */
export default function useIsNarrowScreen() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SCALED_WINDOW_WIDTH;
}
