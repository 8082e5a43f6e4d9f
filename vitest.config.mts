import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { tsconfigPaths: true },
  test: {
    testTimeout: 240_000,
    hookTimeout: 180_000,
    retry: process.env.CI ? 1 : 0,
    // More would use up PostgreSQL's default of 100 connections.
    maxWorkers: Math.min(availableParallelism(), 4),
    experimental: { fsModuleCache: true },
    projects: [
      {
        extends: true,
        test: {
          name: 'rules',
          include: ['{core,server}/**/*.test.ts', 'test/{code,language}/*.test.ts'],
          isolate: false,
        },
      },
      {
        extends: true,
        // Nothing here is mocked, so a worker loads the server once for all of its files.
        test: {
          name: 'server',
          include: ['test/server/**/*.test.ts'],
          isolate: false,
          globalSetup: 'test/support/templateDatabase.ts',
        },
      },
      {
        extends: true,
        test: {
          name: 'app',
          include: ['src/**/*.test.ts', 'test/{app,mirror}/**/*.test.ts'],
          alias: { 'expo-crypto': 'node:crypto' },
        },
      },
    ],
  },
});
