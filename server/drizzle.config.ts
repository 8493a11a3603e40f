import { defineConfig } from 'drizzle-kit';

export default defineConfig({
  dialect: 'postgresql',
  schema: './src/database/*Tables.ts',
  out: './migrations',
  casing: 'snake_case',
});
