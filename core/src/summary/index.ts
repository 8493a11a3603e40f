export * from './recordLabels';
export * from './recordText';
export * from './visitFacts';
export * from './visitText';
