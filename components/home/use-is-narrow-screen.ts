import {useWindowDimensions} from 'react-native';

const MIN_REGULAR_WIDTH = 360;

/** True at widths where labels need the space of decorative icons. */
export function useIsNarrowScreen(): boolean {
  return useWindowDimensions().width < MIN_REGULAR_WIDTH;
}
