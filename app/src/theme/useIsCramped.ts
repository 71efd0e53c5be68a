import { useWindowDimensions } from 'react-native';
import { useTextScale } from './textScale';

const NARROWEST_WITH_DECORATION = 280;

/** True when the text is so large for this screen that decoration has to make way for it. */
export function useIsCramped(): boolean {
  return useWindowDimensions().width / useTextScale() < NARROWEST_WITH_DECORATION;
}
