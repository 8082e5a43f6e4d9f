import { availableParallelism } from 'node:os';
import { defineConfig, type TestProjectInlineConfiguration as Project } from 'vitest/config';

// Not `extends: true`, which would give each project a `maxWorkers` that the command line can't change.
const project = (test: Project['test']): Project => ({
  resolve: { tsconfigPaths: true },
  test: {
    testTimeout: 240_000,
    hookTimeout: 180_000,
    expect: { poll: { timeout: 60_000 } },
    setupFiles: 'test/support/knownDate.ts',
    retry: process.env.CI ? 1 : 0,
    experimental: { fsModuleCache: true },
    ...test,
  },
});

export default defineConfig({
  test: {
    // More would use up PostgreSQL's default of 100 connections.
    maxWorkers: Math.min(availableParallelism(), 4),
    projects: [
      project({
        name: 'rules',
        include: ['{core,server}/**/*.test.ts', 'test/{code,language}/*.test.ts'],
        isolate: false,
      }),
      // A worker loads the server once for all of its files, so these may spy but mock no module.
      project({
        name: 'server',
        include: ['test/server/**/*.test.ts'],
        isolate: false,
        globalSetup: 'test/support/templateDatabase.ts',
      }),
      project({
        name: 'app',
        include: ['src/**/*.test.ts', 'test/{app,mirror}/**/*.test.ts'],
        alias: { 'expo-crypto': 'node:crypto' },
      }),
    ],
  },
});
