import { defineConfig } from 'drizzle-kit';

export default defineConfig({
  dialect: 'sqlite',
  schema: './services/storage/schema/*.ts',
  out: './services/storage/migrations',
});
