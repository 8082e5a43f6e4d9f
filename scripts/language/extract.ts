/** `npm run translations`: adds new English to each catalogue, with an empty translation, and drops what is unused. */
import { writeFileSync } from 'node:fs';
import { readCatalogues } from './catalogues';

for (const { path, messages, translations } of readCatalogues()) {
  const entries = messages.map((message) => [message, translations[message] ?? '']);
  writeFileSync(path, `${JSON.stringify(Object.fromEntries(entries), null, 2)}\n`);
  const missing = entries.filter(([, translation]) => !translation).length;
  console.log(`${path}: ${entries.length} texts, ${missing} to translate`);
}
