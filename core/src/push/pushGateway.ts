/** Wakes a phone so that it fetches what the relay holds for it. A wake-up carries no content. */
export interface PushGateway {
  /** Gives the token that names this phone to the gateway. */
  register(): string;
  /** Never throws: an unknown token wakes nobody. */
  wake(token: string): void;
  /** The phone's end. Returns the function that unsubscribes. */
  onWake(token: string, listener: () => void): () => void;
}

/** Delivers wake-ups inside this process only, so it cannot wake a suspended phone. */
export function createLocalPushGateway(): PushGateway {
  const subscriptions = new Set<{ readonly token: string; readonly listener: () => void }>();
  let registered = 0;
  return {
    register: () => `local-${++registered}`,
    wake(token) {
      for (const subscription of [...subscriptions]) {
        if (subscription.token === token) subscription.listener();
      }
    },
    onWake(token, listener) {
      const subscription = { token, listener };
      subscriptions.add(subscription);
      return () => void subscriptions.delete(subscription);
    },
  };
}
