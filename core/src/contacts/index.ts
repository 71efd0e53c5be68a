export * from './entries';
export * from './keys';
export * from './letters';
export * from './nickname';
export * from './offer';
export * from './sealing';
export * from './stays';
