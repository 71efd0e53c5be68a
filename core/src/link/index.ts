export * from './machine';
export type { LinkEvent, LinkNeeds, LinkOutput, LinkView, Ticket } from './signals';
