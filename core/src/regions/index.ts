export * from './emergencyNumber';
export * from './regionView';
