import {
  createContext,
  use,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { touchProps, type Spot } from './touches';

// Whatever appears or moves under the finger would take the second half of a double tap, or an impatient
// repeat. So when the screen changes after a tap, the tapped spot alone takes no taps for a moment.

/** A new screen, sheet or button is noticed at once. */
const APPEARANCE_GUARD_MS = 600;
/** A page that has only shifted is not. */
const SHIFT_GUARD_MS = 1500;
/** A finger that waits for an answer stays over its spot for about this long. */
const HOVER_MS = 8000;
const SHIELD_SIZE = 72;
const TAP_SLOP = 12;

const styles = StyleSheet.create({
  area: { flex: 1 },
  shield: { position: 'absolute', width: SHIELD_SIZE, height: SHIELD_SIZE, zIndex: 1 },
});

interface Guard {
  readonly onDown: (spot: Spot) => void;
  readonly onUp: (spot: Spot) => void;
  readonly raise: (forMs: number) => void;
  readonly stop: () => void;
}

function createGuard(shield: (spot: Spot | null) => void): Guard {
  let down: Spot | null = null;
  let tap: { spot: Spot; at: number; guardedUntil: number } | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  return {
    onDown: (spot) => void (down = spot),
    onUp(spot) {
      const isTap = down && Math.hypot(spot.x - down.x, spot.y - down.y) <= TAP_SLOP;
      tap = isTap ? { spot, at: performance.now(), guardedUntil: 0 } : null;
    },
    raise(forMs) {
      const now = performance.now();
      if (!tap || now - tap.at > HOVER_MS || now + forMs <= tap.guardedUntil) return;
      tap.guardedUntil = now + forMs;
      shield(tap.spot);
      clearTimeout(timer);
      timer = setTimeout(() => shield(null), forMs);
    },
    stop: () => clearTimeout(timer),
  };
}

const RaiseContext = createContext<Guard['raise']>(() => undefined);
const SpotContext = createContext<Spot | null>(null);

/** Watches every tap in the app, those in dialogs included. */
export function SecondTapGuard({ children }: { readonly children: ReactNode }): ReactElement {
  const [spot, setSpot] = useState<Spot | null>(null);
  const [guard] = useState(() => createGuard(setSpot));
  useLayoutEffect(() => guard.stop, [guard]);
  return (
    <View style={styles.area} {...touchProps(guard.onDown, guard.onUp)}>
      <RaiseContext value={guard.raise}>
        <SpotContext value={spot}>{children}</SpotContext>
      </RaiseContext>
    </View>
  );
}

/** Covers the guarded spot. It belongs in a view that fills the window. */
export function TapShield(): ReactElement | null {
  const spot = use(SpotContext);
  if (!spot) return null;
  const place = { left: spot.x - SHIELD_SIZE / 2, top: spot.y - SHIELD_SIZE / 2 };
  return <View testID="tap-shield" style={[styles.shield, place]} onStartShouldSetResponder={() => true} />;
}

/** For a control: it may have come under the finger, and when it goes it uncovers something else. */
export function useAppearanceGuard(): void {
  const raise = use(RaiseContext);
  useLayoutEffect(() => {
    raise(APPEARANCE_GUARD_MS);
    return () => raise(APPEARANCE_GUARD_MS);
  }, [raise]);
}

/** For a column of controls: give it each height that the column is laid out at. */
export function useShiftGuard(): (height: number) => void {
  const raise = use(RaiseContext);
  const lastHeight = useRef(0);
  return (height) => {
    // A browser lays out a covered screen at no size.
    const hasShifted = height > 0 && lastHeight.current > 0 && Math.abs(height - lastHeight.current) >= 1;
    lastHeight.current = height;
    if (hasShifted) raise(SHIFT_GUARD_MS);
  };
}
