export * from './alertPolicy';
export * from './approach';
export * from './areaRules';
export * from './rateLimit';
export * from './warningArea';
export * from './ownReports';
export * from './wayOut';
