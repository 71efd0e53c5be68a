/** A cause that the user can mend, told without a stack. */
export class DrawError extends Error {}
