import { useEffect, useState } from 'react';
import { useAppSelector, useRuntime } from '../../../hooks/useRuntime';
import { useAppNavigation } from '../../../navigation/routes';
import { confirmPairing, leavePairing, scanOffer, showOffer } from '../../../store/contacts/commands';
import {
  selectComparison,
  selectEarlierNickname,
  selectPairingFlow,
} from '../../../store/contacts/selectors';
import { selectContactsOutage, type Outage } from '../../../store/link/selectors';

export const PAIR_TABS = ['show', 'scan'] as const;
type PairTab = (typeof PAIR_TABS)[number];

export interface Comparison {
  readonly pairingId: string;
  readonly safetyCode: string;
  /** Set when the other phone is a contact already. */
  readonly earlierNickname: string | undefined;
}

interface PairScreenModel {
  readonly tab: PairTab;
  readonly flow: ReturnType<typeof selectPairingFlow>;
  readonly comparison: Comparison | undefined;
  /** What holds up a pairing that is under way. */
  readonly outage: Outage | null;
  readonly setTab: (tab: PairTab) => void;
  readonly startOver: () => void;
  readonly scan: (text: string) => void;
  readonly confirm: (nickname: string) => void;
}

export function usePairing(): PairScreenModel {
  const runtime = useRuntime();
  const navigation = useAppNavigation();
  // A new object is a new attempt, even on the same tab.
  const [attempt, setAttempt] = useState<{ tab: PairTab }>({ tab: 'show' });

  const flow = useAppSelector(selectPairingFlow);
  const compared = useAppSelector(selectComparison);
  const earlierNickname = useAppSelector((state) => compared && selectEarlierNickname(state, compared));
  const outage = useAppSelector(selectContactsOutage);

  useEffect(() => {
    if (attempt.tab === 'show') void showOffer(runtime);
    return () => {
      leavePairing(runtime);
    };
  }, [attempt, runtime]);

  return {
    tab: attempt.tab,
    flow,
    comparison: compared && {
      pairingId: compared.pairingId,
      safetyCode: compared.safetyCode,
      earlierNickname,
    },
    outage: flow.step === 'failed' ? null : outage,
    setTab: (tab) => tab !== attempt.tab && setAttempt({ tab }),
    startOver: () => setAttempt({ ...attempt }),
    scan(text) {
      void scanOffer(runtime, text);
    },
    confirm(nickname) {
      void confirmPairing(runtime, nickname);
      navigation.popTo('Contacts');
    },
  };
}
