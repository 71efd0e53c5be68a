import { StyleSheet } from 'react-native';
import { themed, TOUCH_TARGET } from '../../../theme/theme';
import { TAIL_POINTS, type BadgeRoom } from '../geometry/badgePlaces';
import type { PinRoom } from '../geometry/pins';
import { clamp } from '../geometry/viewport';

// The phones' map libraries place a marker by its size, so each has a fixed one.
export const WALKER_SIZE = { width: 52, height: 52 } as const;
/** What no other marker may cover of it. */
export const WALKER_ROOM = { width: 44, height: 44 } as const;
/** Below the top inset. */
export const SCALE_BOX = { left: 12, top: 4, width: 104, height: 28 } as const;
/** Room for two lines. */
const AGE_HEIGHT = 44;
export const PIN_SIZE = { width: 120, height: TOUCH_TARGET + AGE_HEIGHT } as const;
/** Puts the middle of the disc, not of disc and label together, on the place. */
export const PIN_DROP = AGE_HEIGHT / 2;
/** The disc, and downwards the label under it. */
export const PIN_TARGET = { width: TOUCH_TARGET, height: TOUCH_TARGET + 20, drop: 10 } as const;
/** As much larger text as those sizes hold. The lists beside the map scale fully. */
export const MAX_FONT_SCALE = 1.25;
/** A generous width for a letter of a pin's label. */
const LETTER_WIDTH = 8;

export const BADGE_ICON_SIZE = 15;
const BADGE_HEIGHT = 28;
const BADGE_GAP = 3;
/** Room for the longest of the four languages, and for a count of three digits. */
const BADGE_TEXT_WIDTH = { level: 58, fight: 54, fightIcon: 32 } as const;

export const badgeRoom: BadgeRoom['sizeOf'] = ({ look, categories }) => ({
  width: 16 + (BADGE_ICON_SIZE + BADGE_GAP) * categories.length + BADGE_TEXT_WIDTH[look],
  height: BADGE_HEIGHT,
});

/** A pin takes only as much of its fixed size as its label needs. */
export const pinRoom: PinRoom = ({ age }) => {
  const labelWidth = 18 + LETTER_WIDTH * age.length;
  const labelHeight = labelWidth > PIN_SIZE.width ? AGE_HEIGHT : AGE_HEIGHT / 2 + 2;
  const width = clamp(labelWidth, TOUCH_TARGET, PIN_SIZE.width);
  return { width, height: TOUCH_TARGET + labelHeight, drop: labelHeight / 2 };
};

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
    tail: { position: 'absolute', margin: -TAIL_POINTS },
    badge: { alignItems: 'center', justifyContent: 'center' },
    badgePill: {
      ...disc,
      height: 25,
      maxWidth: '100%',
      flexDirection: 'row',
      gap: BADGE_GAP,
      paddingHorizontal: 5,
      borderWidth: 1.5,
    },
    markedBadgePill: {
      height: BADGE_HEIGHT,
      borderWidth: 3,
      borderColor: theme.text,
    },
    badgeText: { flexShrink: 1, fontSize: 12, fontWeight: '800' },
    walker: { ...WALKER_SIZE, alignItems: 'center', justifyContent: 'center' },
    walkerDot: { ...disc, width: 24, height: 24, borderWidth: 3.5, backgroundColor: theme.accent },
    heading: { position: 'absolute', inset: 0 },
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
