export * from './keeping';
export * from './levels';
export * from './streetTile';
export * from './wanted';
