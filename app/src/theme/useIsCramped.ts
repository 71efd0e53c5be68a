import { useWindowDimensions } from 'react-native';
import { useTextScale } from './textScale';

const NARROWEST_WITH_DECORATION = 280;
const SHORTEST_WITH_ROOM = 640;

/** True when the text is so large for this screen that decoration has to make way for it. */
export function useIsCramped(): boolean {
  return useWindowDimensions().width / useTextScale() < NARROWEST_WITH_DECORATION;
}

/** True when the screen is so short for its text that controls have to make way for the map. */
export function useIsShort(): boolean {
  return useWindowDimensions().height / useTextScale() < SHORTEST_WITH_ROOM;
}
