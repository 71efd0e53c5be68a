export * from './heldFixes';
export * from './motion';
export * from './precisePosition';
