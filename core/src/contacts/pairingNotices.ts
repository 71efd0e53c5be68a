// What has happened to a pairing without the user's doing. Each step changes the draft that it is given.
import { phoneTagOf } from './keys';
import type { ContactsState, Pairing, PairingNoticeKind } from './records';

/** After Reset App the same person has a new key, so the nickname counts too. */
export function dropNotices(state: ContactsState, about: Pairing, kinds: PairingNoticeKind[]): void {
  const tag = phoneTagOf(about.peerPublicKey);
  state.notices = state.notices.filter(
    ({ kind, phoneTag, nickname }) =>
      !kinds.includes(kind) || (phoneTag !== tag && nickname !== about.nickname),
  );
}

export function addNotice(state: ContactsState, about: Pairing, kind: PairingNoticeKind): void {
  dropNotices(state, about, [kind]);
  state.notices.push({ kind, nickname: about.nickname, phoneTag: phoneTagOf(about.peerPublicKey) });
}
