export * from './messages';
export * from './parseJson';
