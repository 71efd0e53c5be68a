/** Wakes a phone so that it fetches what the relay holds for it. A wake-up carries no content. */
export interface PushGateway {
  /**
   * The phone's end: gives the token that names this phone just now. That may differ from the one that
   * the app holds, since push services replace tokens. Rejects when the service cannot be reached.
   */
  register(heldToken?: string | null): Promise<string>;
  /** The phone's end: the service gives the token up, so that it cannot name this phone again. */
  unregister(token: string): Promise<void>;
  /**
   * The phone's end. It also reports a wake-up that started the app. The listener resolves when its work
   * is done, and the system may suspend the app again. Returns the function that unsubscribes.
   */
  onWake(token: string, listener: () => Promise<void>): () => void;
  /** The server's end. It neither waits nor throws: an unknown token wakes nobody. */
  wake(token: string): void;
}

interface Subscription {
  readonly token: string;
  readonly listener: () => Promise<void>;
}

const LOCAL_TOKEN = /^local-[0-9a-f]{32}$/;

/** Delivers wake-ups inside this process only, so it cannot wake a suspended phone. */
export function createLocalPushGateway(random: () => number = Math.random): PushGateway {
  const subscriptions = new Set<Subscription>();
  const subscriptionsOf = (token: string): Subscription[] =>
    [...subscriptions].filter((other) => other.token === token);
  const newToken = (): string =>
    `local-${Array.from({ length: 32 }, () => Math.floor(16 * random()).toString(16)).join('')}`;
  return {
    register: async (heldToken) => (heldToken && LOCAL_TOKEN.test(heldToken) ? heldToken : newToken()),
    unregister: async (token) => subscriptionsOf(token).forEach((gone) => subscriptions.delete(gone)),
    onWake(token, listener) {
      const subscription = { token, listener };
      subscriptions.add(subscription);
      return () => {
        subscriptions.delete(subscription);
      };
    },
    wake: (token) =>
      subscriptionsOf(token).forEach(({ listener }) => {
        void listener();
      }),
  };
}
