import {
  advanceStreets,
  isStreetTileComing,
  streetsAtStart,
  streetsStatusOf,
  type StreetEvent,
  type StreetNeeds,
  type StreetOutput,
  type StreetsMachine,
  type StreetTileAnswer,
} from '@cwm/core';
import { isSameRecord } from '../changes';
import type { Effect, Runtime } from '../runtime';
import { succeeds } from '../timing';
import { createMeter } from './meter';
import { selectStreetNeeds } from './selectors';
import { createStreetCopy, type StreetCopy } from './streetCopy';
import { streetsSummaryChanged, type StreetsSummary } from './streetsSlice';

/** In steps, so that not every tile redraws the screen. */
const PROGRESS_STEP = 5;
const NO_ANSWER: StreetTileAnswer = { is: 'failed', receivedBytes: 0 };

function nextSummary(before: StreetsSummary, machine: StreetsMachine, copy: StreetCopy): StreetsSummary {
  const status = streetsStatusOf(machine);
  const { view } = machine.needs;
  if (!view) return status.is === 'tidying' ? before : { ...before, keptBytes: copy.bytes() };
  const found = copy.layersFor(view, (name) => isStreetTileComing(machine, name));
  const layers = JSON.stringify(found) === JSON.stringify(before.layers) ? before.layers : found;
  if (status.is === 'tidying') return { ...before, layers };
  return {
    ...before,
    layers,
    progress:
      status.is === 'coming' ? Math.floor((100 * status.share) / PROGRESS_STEP) * PROGRESS_STEP : null,
    // It stays said while the host is asked again, so that the notice does not blink.
    isUnavailable:
      layers.length === 0 && (status.is === 'settled' || (status.is === 'coming' && before.isUnavailable)),
    isOverAllowance: status.is === 'overAllowance',
  };
}

/** Feeds the streets' state machine its events, carries out what it puts out, and tells the map what to draw. */
export function keepStreets(runtime: Runtime): Effect {
  const { services, config, getState, dispatch } = runtime;
  const { system } = services;
  const copy = createStreetCopy(services.streets);
  const meter = createMeter(runtime);
  const requests = new Map<string, AbortController>();
  const needsNow = (): StreetNeeds => selectStreetNeeds(getState(), config, meter.isOverAllowance());
  const random = (): number => (services.crypto.randomBytes(1)[0] ?? 0) / 256;
  let machine = streetsAtStart(needsNow());

  async function fetchTile(name: string): Promise<void> {
    const request = new AbortController();
    requests.set(name, request);
    const answer = await copy.fetch(name, request.signal).catch(() => NO_ANSWER);
    requests.delete(name);
    runtime.together(() => {
      meter.add(answer.receivedBytes);
      feed({ type: 'answered', name, answer });
    });
  }

  async function finishChore(chore: Promise<void>): Promise<void> {
    const hasSucceeded = await succeeds(chore);
    runtime.together(() => feed({ type: 'choreEnded', hasSucceeded }));
  }

  function carryOut(output: StreetOutput): void {
    if (output.type === 'tidy') void runtime.track(finishChore(copy.tidy(output.keeping, system.now())));
    else if (output.type === 'erase') void runtime.track(finishChore(copy.erase()));
    else if (output.type === 'fetch') void fetchTile(output.name);
    else requests.get(output.name)?.abort();
  }

  function feed(event: StreetEvent): void {
    const result = advanceStreets(machine, event, {
      needs: needsNow(),
      kept: copy.kept(),
      keptBytes: copy.bytes(),
      phoneNow: system.now(),
      steadyNow: runtime.steadyNow(),
      random,
    });
    machine = result.machine;
    result.outputs.forEach(carryOut);
    if (requests.size === 0) meter.flush();
    const before = getState().streets.summary;
    const summary = nextSummary(before, machine, copy);
    if (!isSameRecord(summary, before)) dispatch(streetsSummaryChanged(summary));
  }

  return () => feed({ type: 'ticked' });
}
