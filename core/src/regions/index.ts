export * from './areasInBounds';
export * from './cellsAround';
export * from './countryAt';
export * from './emergencyNumber';
export * from './regionView';
export * from './regionsCover';
