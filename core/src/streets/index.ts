export * from './keeping';
export * from './levels';
export * from './night';
export * from './streetTile';
export * from './wanted';
