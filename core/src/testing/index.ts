export * from './recordFixtures';
