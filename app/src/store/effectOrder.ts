/**
 * Every effect, in the order in which a round runs them. Rounds repeat until the state is steady, so the order
 * matters only before something that cannot be taken back: a sound, a message or a closed connection.
 */
export const EFFECT_ORDER = [
  // First, because all the others read the time.
  'watchClock',

  // These bring the areas and the position up to date before an alert is decided from them.
  'expireAreas',
  'judgePosition',
  'followWalker',
  'findWayOut',
  'keepOwnReports',
  'raiseApproachAlerts',

  // The status notice comes after the outage that it announces. The rest may run in any order.
  'watchRunning',
  'watchOutage',
  'keepStatusNotice',
  'watchAccess',
  'checkEntitlement',
  'watchPositionInFront',
  'runLocationTask',

  // Contacts: first, what has run out ends.
  'dropOrphanedPairings',
  'expirePairings',
  'expireShares',
  'sealFarewells',
  'keepKeys',
  'registerForWakeUps',
  'answerWakeUps',
  // Then what has arrived is read.
  'openMail',
  'alertToEntries',
  // Only then is anything sent, so that no position follows the end of its share or pairing.
  'postHello',
  'postConfirmations',
  'expirePendingPairings',
  'postFarewells',
  'tellOfUnsentStop',
  'tellOfEndedShare',
  'noteAreaEntries',
  'postFixes',
  'sendFromOutbox',
  'postponeNotSharingNotice',

  'keepStreets',
  'noteArrivals',
  'watchBattery',
  'endTestAlert',
  'saveChanges',

  // After all that send, so that the connection stays up for their messages.
  'keepLink',
  // After the link, which is what asks the server for the time.
  'stopAskingTime',
] as const;

export type EffectName = (typeof EFFECT_ORDER)[number];
