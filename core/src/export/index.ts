export * from './csv';
export * from './exportTables';
