export * from './clinicalFixtures';
export * from './recordFixtures';
export * from './seededRandom';
export * from './wavFixtures';
