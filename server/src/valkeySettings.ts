import { z } from 'zod';
import { StartError } from './startError';

export interface ValkeySettings {
  readonly url: string;
  /** All processes have the same one, and Valkey is never sent it. */
  readonly secret: string;
}

const URL_RULE = 'must look like redis://:password@host:6379/0, with rediss:// for TLS';
const SHORTEST_SECRET = 32;

/** Text that is validly percent-encoded is taken as that, and any other as it was typed. */
function unescaped(text: string): string {
  try {
    return decodeURIComponent(text);
  } catch {
    return text;
  }
}

/** Generated passwords have %, /, ?, # and @ in them, so everything before the last @ is the user and password. */
function withEscapedPassword(url: string): string {
  return url.replace(/(?<=^\w+:\/\/)([^:]*):?(.*)(?=@)/, (_, user: string, password: string) =>
    [user, password].map(unescaped).map(encodeURIComponent).join(':'),
  );
}

export const valkeyUrlSchema = z
  .string()
  .transform((url) =>
    url.replace(/^(?:redis|valkey)(s?):/i, (_, tls: string) => `redis${tls.toLowerCase()}:`),
  )
  .transform(withEscapedPassword)
  .pipe(z.url(URL_RULE).regex(/^rediss?:\/\/[^/?#]+(\/\d*)?$/, URL_RULE));

export function valkeySettingsOf(url: string, secret = ''): ValkeySettings {
  if (secret.length < SHORTEST_SECRET) {
    throw new StartError(
      `With VALKEY_URL, SERVICE_SECRET must be ${SHORTEST_SECRET} or more random characters, the same in every ` +
        'process. "openssl rand -hex 32" makes one.',
    );
  }
  if (secret === decodeURIComponent(new URL(url).password)) {
    throw new StartError("SERVICE_SECRET must not be Valkey's password, which anyone who reads Valkey has.");
  }
  return { url, secret };
}
