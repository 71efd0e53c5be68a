import {
  nextDelivery,
  type AlertDecision,
  type PostedAlert,
  type Situation,
  type WarningArea,
} from '@cwm/core';
import type { LocalNotification } from '../../services/types';
import { selectWayOut } from '../areas/wayOut';
import { notify, showBanner, withdraw } from '../device/notifications';
import type { Runtime } from '../runtime';
import { alertNotificationOf } from './alertNotification';
import { datedWords } from './datedWords';
import { selectCanNotify } from './selectors';

const ID = 'approach';

/** Gives a function that makes the one notification say what was decided. It resolves with false when that failed. */
export function standingNotification(
  runtime: Runtime,
): (decision: AlertDecision, situation: Situation) => Promise<boolean> {
  let posted: PostedAlert | null = null;
  let postedText = '';
  // An earlier process may have left one.
  let mayBeOnShow = true;

  return async (decision, situation) => {
    const { shown } = decision;
    if (shown.length === 0) {
      if (mayBeOnShow || posted) withdraw(runtime, ID);
      mayBeOnShow = false;
      posted = null;
      return true;
    }
    const next = nextDelivery(posted, decision, situation, runtime.steadyNow());
    const { delivery } = next;
    posted = next.posted;
    const wordsWith = (describeAge?: (area: WarningArea) => string): LocalNotification | null =>
      alertNotificationOf(shown, next.news, selectWayOut(runtime.getState()), situation, describeAge);
    const words = delivery && wordsWith();
    if (!words || (delivery === 'refresh' && words.title + words.body === postedText)) return true;
    postedText = words.title + words.body;

    const notification = { ...words, id: ID, delivery, dated: datedWords(runtime, shown, posted, wordsWith) };
    // It cannot be rewritten on a channel that is switched off, and must not go on saying what it did.
    if (!selectCanNotify(runtime.getState(), [words.channel])) {
      if (mayBeOnShow) withdraw(runtime, ID);
      mayBeOnShow = false;
      showBanner(runtime, notification);
      return true;
    }
    mayBeOnShow = true;
    const isShown = await notify(runtime, notification);
    if (!isShown) posted = null;
    return isShown;
  };
}
