// A test for the type checker, which fails if one of these mix-ups of two clocks compiles. Nothing runs it.
import { hasElapsed, msBetween, type PhoneTime, type SteadyTime } from './time';

export const mixUps = (server: number, steady: SteadyTime, phone: PhoneTime): unknown[] => [
  // @ts-expect-error A wait that begins by one clock cannot end by another.
  hasElapsed(1, steady, server),
  // @ts-expect-error Nor can it begin by the server's clock.
  hasElapsed(1, server, steady),
  // @ts-expect-error Nor by the phone's.
  msBetween(phone, steady),
  // @ts-expect-error Times of two clocks cannot be compared.
  steady < server,
  // @ts-expect-error Not even when neither is the server's.
  steady < phone,
  // @ts-expect-error Nor can one be taken from the other.
  server - phone,
];
