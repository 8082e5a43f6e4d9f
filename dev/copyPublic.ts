/** Expo takes a public folder only from inside its project root, which for the dev entry is dev/. */
import { cpSync, rmSync } from 'node:fs';

rmSync('dev/public', { recursive: true, force: true });
cpSync('public', 'dev/public', { recursive: true });
