import {
  clientMessageSchema,
  parseJson,
  SECOND_MS,
  serverMessageSchema,
  type ClientMessage,
  type ReportMessage,
  type ServerMessage,
  type StandingMessage,
} from '@cwm/core';

const REPORT_ANSWER_MS = 8 * SECOND_MS;

export type Socket = Pick<WebSocket, 'send' | 'close' | 'onopen' | 'onmessage' | 'onclose' | 'onerror'>;

export interface ConnectionEvents {
  onOpen(): void;
  onMessage(message: ServerMessage): void;
  /** Called once, and not after `close()`. */
  onLost(): void;
}

export interface Connection<Message = StandingMessage> {
  /** Only after `onOpen`. */
  send(message: Message): void;
  close(): void;
}

export type ReportAnswer =
  | Extract<ServerMessage, { kind: 'reported' | 'rateLimited' | 'error' }>
  | { readonly kind: 'notSent' }
  /** Sent, but the server may or may not have it. */
  | { readonly kind: 'unanswered' };

/** The only way out of the phone. Its messages hold a cell, tiles or sealed bytes, never a position. */
export interface Network {
  connect(events: ConnectionEvents): Connection;
  /** Sends once, on a short connection of its own. */
  report(message: ReportMessage): Promise<ReportAnswer>;
}

function openConnection(socket: Socket, events: ConnectionEvents): Connection<ClientMessage> {
  let ended = false;
  const close = (): void => {
    ended = true;
    socket.close();
  };
  const lose = (): void => {
    if (ended) return;
    close();
    events.onLost();
  };
  // React Native may still open a socket that was closed while connecting.
  socket.onopen = () => (ended ? socket.close() : events.onOpen());
  socket.onclose = lose;
  socket.onerror = lose;
  socket.onmessage = ({ data }) => {
    if (ended) return;
    const parsed = parseJson(String(data), serverMessageSchema);
    if (parsed.ok) events.onMessage(parsed.value);
    // An unknown kind is a newer server. Any other unreadable frame may have been a warning.
    else if (parsed.path[0] !== 'kind') lose();
  };
  // The schema drops any field that the protocol does not name.
  return { send: (message) => socket.send(JSON.stringify(clientMessageSchema.parse(message))), close };
}

export function createNetwork(openSocket: () => Socket): Network {
  return {
    connect: (events) => openConnection(openSocket(), events),
    report: (message) =>
      new Promise((resolve) => {
        let sent = false;
        const finish = (answer: ReportAnswer): void => {
          clearTimeout(timer);
          connection.close();
          resolve(answer);
        };
        const giveUp = (): void => finish({ kind: sent ? 'unanswered' : 'notSent' });
        const connection = openConnection(openSocket(), {
          onOpen: () => {
            sent = true;
            connection.send(message);
          },
          onMessage: (answer) => {
            if (answer.kind === 'reported' || answer.kind === 'rateLimited' || answer.kind === 'error')
              finish(answer);
          },
          onLost: giveUp,
        });
        const timer = setTimeout(giveUp, REPORT_ANSWER_MS);
      }),
  };
}
