export * from './distance';
export * from './grid';
