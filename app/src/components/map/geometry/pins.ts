import type { LatLng } from '@cwm/core';
import type { ContactPin } from '../mapProps';
import { holds, overlaps, spotsAround, type Box } from './boxes';
import { offsetOf, placeAt, type Camera, type Offset, type Size } from './viewport';

/** Points from where the contact is. */
const RINGS = [64, 92, 120, 160, 210];

export interface PlacedPin {
  readonly pin: ContactPin;
  /** The pin's own place, unless it had to step aside. */
  readonly place: LatLng;
  readonly box: Box;
}

/** The room that a pin takes, whose middle is `drop` points below its place. */
export type PinRoom = (pin: ContactPin) => Size & { readonly drop: number };

/** People who stand together step aside until each can be read, if possible within the window. */
export function placePins(
  pins: readonly ContactPin[],
  camera: Camera,
  walker: Box | null,
  window: Box,
  roomFor: PinRoom,
): PlacedPin[] {
  const taken = walker ? [walker] : [];
  return pins.map((pin) => {
    const { width, height, drop } = roomFor(pin);
    const boxAt = ({ x, y }: Offset): Box => ({ x, y: y + drop, width, height });
    const isFree = (spot: Offset): boolean => !taken.some((other) => overlaps(other, boxAt(spot)));
    const own = offsetOf(camera, pin);
    const free = isFree(own) ? [] : spotsAround(own, RINGS).filter(isFree);
    const aside = free.find((spot) => holds(window, boxAt(spot))) ?? free[0];
    const box = boxAt(aside ?? own);
    taken.push(box);
    return { pin, box, place: aside ? placeAt(camera, aside) : pin };
  });
}
