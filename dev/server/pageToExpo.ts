import { mkdirSync, writeFileSync } from 'node:fs';

/** Mailed links point at the server, but in development Expo serves the screens. Returns the page's folder. */
export function writePageToExpo(expoPort: number): string {
  const folder = `.cache/to-expo-${expoPort}`;
  mkdirSync(folder, { recursive: true });
  writeFileSync(
    `${folder}/index.html`,
    '<!doctype html><title>Letcord</title><script src="/toExpo.js"></script>',
  );
  writeFileSync(`${folder}/toExpo.js`, `window.location.port = '${expoPort}';`);
  return folder;
}
