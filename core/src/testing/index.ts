export * from './recordFixtures';
export * from './seededRandom';
