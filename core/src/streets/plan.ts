import type { RegionTileId } from '../geo/grid';
import { plusMs, SECOND_MS, type SteadyTime } from '../time';
import type { StreetMoment } from './signals';
import type { StreetTileRange } from './streetTile';
import { levelsFor, onlyInView, regionToFetch, type StreetView } from './wanted';

const FIRST_FIX_MS = 5 * SECOND_MS;
const AFTER_REPORT_MS = { least: 5 * SECOND_MS, spread: 25 * SECOND_MS };

/** Why the plan does not follow the view just now. */
type Hold =
  /** Before the first fix the map shows a guess, whose streets are fetched only if the fix is long in coming. */
  | { readonly is: 'guessing'; readonly view: StreetView; readonly until: SteadyTime }
  /** The Report Sheet moves the map. A request or a file from that moment would match the time of the area. */
  | { readonly is: 'reporting' }
  | { readonly is: 'afterReport'; readonly until: SteadyTime };

/** The streets to fetch. */
export interface Plan {
  /** The same array for as long as the levels are the same. */
  readonly levels: readonly StreetTileRange[];
  readonly madeFor: { readonly view: StreetView; readonly region: RegionTileId } | null;
  readonly hold: Hold | null;
}

export const NO_PLAN: Plan = { levels: [], madeFor: null, hold: null };

function nextHold({ hold, madeFor }: Plan, { needs, steadyNow, random }: StreetMoment): Hold | null {
  const { view, walker } = needs;
  if (needs.isReporting) return { is: 'reporting' };
  if (hold?.is === 'reporting')
    return {
      is: 'afterReport',
      until: plusMs(steadyNow, AFTER_REPORT_MS.least + AFTER_REPORT_MS.spread * random()),
    };
  if (hold?.is === 'afterReport' && steadyNow < hold.until) return hold;
  if (!view || !needs.canLocate) return null;
  // The fix comes a moment before the map has moved to it, so only a new view ends a guess.
  if (hold?.is === 'guessing') return view === hold.view || !walker ? { ...hold, view } : null;
  return walker || view === madeFor?.view
    ? null
    : { is: 'guessing', view, until: plusMs(steadyNow, FIRST_FIX_MS) };
}

export function nextPlan(plan: Plan, moment: StreetMoment): Plan {
  const { view, walkerRegion, walker, mayFetch } = moment.needs;
  const hold = nextHold(plan, moment);
  if (!view || mayFetch === 'nothing') return { ...NO_PLAN, hold };
  if (hold && (hold.is === 'reporting' || moment.steadyNow < hold.until)) return { ...plan, hold };
  const region = regionToFetch(view, walkerRegion, walker);
  if (view === plan.madeFor?.view && region === plan.madeFor.region) return { ...plan, hold };
  const levels = mayFetch === 'regions' ? levelsFor(view, region) : onlyInView(view);
  const isSame = JSON.stringify(levels) === JSON.stringify(plan.levels);
  return { levels: isSame ? plan.levels : levels, madeFor: { view, region }, hold };
}
