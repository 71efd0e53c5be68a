import { useEffect, type RefObject } from 'react';
import { AccessibilityInfo, BackHandler, type HostInstance } from 'react-native';
import type { SheetProps } from './SheetPanel';

/** What a modal would do by itself: the screen reader moves to the title, and the back button closes. */
export function useSheetFocus(
  titleRef: RefObject<HostInstance | null>,
  { title, onClose }: SheetProps,
): void {
  useEffect(() => {
    if (titleRef.current) AccessibilityInfo.sendAccessibilityEvent(titleRef.current, 'focus');
  }, [title, titleRef]);

  useEffect(() => {
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => back.remove();
  }, [onClose]);
}
