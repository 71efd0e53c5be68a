export * from './deviceHash';
export * from './offset';
export * from './precisePosition';
