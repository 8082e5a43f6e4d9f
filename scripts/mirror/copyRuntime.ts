/** LiteRT loads its WebAssembly by address, so the web build serves a copy from the package. */
import { cpSync } from 'node:fs';
import { basename } from 'node:path';

const UNUSED_BUILDS = /jspi|threaded/;

cpSync('node_modules/@litertjs/core/wasm', 'public/litert', {
  recursive: true,
  filter: (path) => !UNUSED_BUILDS.test(basename(path)),
});
