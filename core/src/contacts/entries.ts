import { areasWithin, byUrgency, isInside } from '../areas/approach';
import type { WarningArea } from '../areas/warningArea';
import type { PrecisePosition } from '../walker/precisePosition';

/** An area is left only this far beyond its edge, plus the fix's error, so resting on the edge is one entry. */
const LEAVE_MARGIN_M = 50;

export interface Stay {
  /** The tags of the areas that were entered and not yet left. */
  readonly tags: string[];
  /** The most urgent area that was entered with this fix. */
  readonly entered: WarningArea | null;
}

export function nextStay(
  tagsBefore: readonly string[],
  position: PrecisePosition,
  areas: readonly WarningArea[],
  tagOf: (area: WarningArea) => string,
): Stay {
  const held = areasWithin(position, areas, LEAVE_MARGIN_M + position.accuracyM)
    .sort(byUrgency)
    .map((approach) => ({ approach, tag: tagOf(approach.area) }))
    .filter(({ approach, tag }) => isInside(approach) || tagsBefore.includes(tag));
  return {
    tags: held.map(({ tag }) => tag).sort(),
    entered: held.find(({ tag }) => !tagsBefore.includes(tag))?.approach.area ?? null,
  };
}
