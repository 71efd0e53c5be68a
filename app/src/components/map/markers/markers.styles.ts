import { StyleSheet } from 'react-native';
import { themed, TOUCH_TARGET } from '../../../theme/theme';

// The phones' map libraries place a marker by its size, so each has a fixed one.
export const BADGE_SIZE = { width: 56, height: 34 } as const;
export const WALKER_SIZE = { width: 24, height: 24 } as const;
/** Room for two lines. */
const AGE_HEIGHT = 44;
export const PIN_SIZE = { width: 120, height: TOUCH_TARGET + AGE_HEIGHT } as const;
/** Puts the middle of the disc, not of disc and label together, on the place. */
export const PIN_DROP = AGE_HEIGHT / 2;
/** As much larger text as those sizes hold. The lists beside the map scale fully. */
export const MAX_FONT_SCALE = 1.25;

export const useMarkerStyles = themed((theme) => {
  const disc = {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: TOUCH_TARGET,
    borderWidth: 2.5,
    borderColor: theme.markerRing,
    boxShadow: theme.shadow,
  } as const;
  return StyleSheet.create({
    badge: { ...disc, ...BADGE_SIZE, flexDirection: 'row', gap: 3 },
    numeral: { fontSize: 16, fontWeight: '800' },
    walker: { ...disc, ...WALKER_SIZE, borderWidth: 3.5, backgroundColor: theme.accent },
    pin: { ...PIN_SIZE, alignItems: 'center' },
    pinDisc: { ...disc, width: TOUCH_TARGET, height: TOUCH_TARGET, backgroundColor: theme.accent },
    stalePinDisc: { backgroundColor: theme.muted },
    initials: { fontSize: 16, fontWeight: '800', color: theme.onAccent },
    staleInitials: { color: theme.onMuted },
    agePill: {
      maxWidth: PIN_SIZE.width,
      paddingHorizontal: 8,
      paddingVertical: 2,
      borderRadius: 11,
      borderWidth: 1,
      borderColor: theme.border,
      backgroundColor: theme.card,
    },
    age: { fontSize: 12, lineHeight: 15, textAlign: 'center', fontWeight: '700', color: theme.text },
    staleAge: { color: theme.muted },
  });
});
