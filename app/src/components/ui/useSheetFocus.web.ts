import { useEffect, useState } from 'react';
import type { useSheetFocus as usePhoneSheetFocus } from './useSheetFocus';

/** The focus moves to the title and later back to where it was, and Escape closes. */
export const useSheetFocus: typeof usePhoneSheetFocus = (titleRef, { title, onClose }) => {
  const [opener] = useState(() => document.activeElement as HTMLElement | null);
  useEffect(() => () => opener?.focus({ preventScroll: true }), [opener]);

  useEffect(() => {
    const heading = titleRef.current as unknown as HTMLElement;
    heading.tabIndex = -1;
    heading.style.outline = 'none';
    heading.focus({ preventScroll: true });
  }, [title, titleRef]);

  useEffect(() => {
    const onKey = ({ key }: KeyboardEvent): void => {
      if (key === 'Escape') onClose();
    };
    document.addEventListener('keyup', onKey);
    return () => document.removeEventListener('keyup', onKey);
  }, [onClose]);
};
