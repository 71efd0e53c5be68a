/** A cause that the operator can fix, told in one line and without a stack. */
export class StartError extends Error {}
