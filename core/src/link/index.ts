export * from './machine';
export type { AreaOutput, LinkEvent, LinkNeeds, LinkOutput, LinkView, Ticket } from './signals';
