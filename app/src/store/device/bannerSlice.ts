import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import type { LocalNotification, NotificationChannel } from '../../services/types';
import { appStateRead } from './deviceSlice';

/** The alert that the open app shows over its screens. */
interface Banner extends LocalNotification {
  /** Changes whenever the banner's time on screen starts anew. */
  readonly serial: number;
  /** Those that come next, most urgent first. */
  readonly waiting: LocalNotification[];
}

const URGENCY: Record<NotificationChannel, number> = {
  status: 0,
  contacts: 1,
  level1: 2,
  level2: 3,
  level3: 4,
};

/** A fight comes before any level without one. A test alert, which leads nowhere, comes last. */
function urgencyOf({ channel, namesFight, target }: LocalNotification): number {
  if (!target) return 0;
  return URGENCY[channel] + (namesFight ? URGENCY.level3 : 0);
}

const isSameSubject = (a: LocalNotification, b: LocalNotification): boolean =>
  a.id === b.id && JSON.stringify(a.target) === JSON.stringify(b.target);

/** The one on show, and then those that wait. */
function queueOf(draft: Banner | null): LocalNotification[] {
  if (!draft) return [];
  const { serial: _serial, waiting, ...onShow } = original(draft) ?? draft;
  return [onShow, ...waiting];
}

/** Shows the first of the queue. If that was on show already, its time runs on. */
function bannerOf([first, ...waiting]: LocalNotification[], before: Banner | null): Banner | null {
  if (!first) return null;
  const serial = before && isSameSubject(first, before) ? before.serial : (before?.serial ?? 0) + 1;
  return { ...first, serial, waiting };
}

function withNews(queue: LocalNotification[], news: LocalNotification): LocalNotification[] {
  const others = queue.filter((other) => !isSameSubject(other, news));
  const ahead = others.filter((other) => urgencyOf(other) > urgencyOf(news));
  // What the same notification said before is not worth coming back to.
  const behind = others.filter((other) => !ahead.includes(other) && (!other.id || other.id !== news.id));
  return [...ahead, news, ...behind];
}

function without(before: Banner | null, isOver: (banner: LocalNotification) => boolean): Banner | null {
  const queue = queueOf(before);
  const kept = queue.filter((other) => !isOver(other));
  return kept.length === queue.length ? before : bannerOf(kept, before);
}

/** A lesser banner waits for a more urgent one. Each is rewritten and withdrawn with its notification. */
export const bannerSlice = createSlice({
  name: 'banner',
  initialState: null as Banner | null,
  reducers: {
    alertShownInFront(before, { payload: alert }: PayloadAction<LocalNotification>) {
      const queue = queueOf(before);
      if (alert.delivery === 'refresh') {
        const rewritten = queue.map((other) => (isSameSubject(other, alert) ? alert : other));
        return bannerOf(rewritten, before);
      }
      const banner = bannerOf(withNews(queue, alert), before);
      // More news of the same subject prolongs its banner, unless that would hold others up.
      return banner?.waiting.length === 0 ? { ...banner, serial: banner.serial + 1 } : banner;
    },
    notificationWithdrawn: (before, { payload: id }: PayloadAction<string>) =>
      without(before, (other) => other.id === id),
    /** The approach notification now names these areas. A banner for any other is no longer true. */
    areasNamed: (before, { payload: areaIds }: PayloadAction<readonly string[]>) =>
      without(
        before,
        ({ target }) => target !== undefined && 'areaId' in target && !areaIds.includes(target.areaId),
      ),
    bannerEnded: (before) => bannerOf(queueOf(before).slice(1), before),
  },
  extraReducers: (builder) =>
    builder.addCase(appStateRead, (banner, { payload }) =>
      payload.appState === 'background' ? null : banner,
    ),
});

export const { alertShownInFront, notificationWithdrawn, areasNamed, bannerEnded } = bannerSlice.actions;
