export * from './offset';
