export * from './areas';
export * from './contacts';
export * from './geo';
export * from './privacy';
export * from './protocol';
export * from './push';
export * from './regions';
export * from './time';
