export * from './heldFixes';
export * from './judgement';
export * from './motion';
export * from './precisePosition';
export * from './strayFixes';
