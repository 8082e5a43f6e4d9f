/** Gives an exported web build its shell, its manifest and its service worker. */
import { BRAND } from '@core/brand';
import { LANGUAGES, type Language } from '@core/language';
import { without } from 'es-toolkit';
import { buildSync } from 'esbuild';
import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join, sep } from 'node:path';
import { configFor } from '../app.config';
import { writeFirstTexts } from './web/firstTexts';
import { SHELL_CSS, SHELL_HTML } from './web/shell';

// Without the court mirror's model and runtime, which are several times the size of the app.
const OPENS_THE_APP =
  /^(index\.html|shell\.js|manifest\.json|_expo\/.+\.(js|css)|(assets|icons)\/.+\.(ttf|woff2|png))$/;

const HEAD = `
<link rel="manifest" href="/manifest.json">
<link rel="apple-touch-icon" href="/icons/192.png">
<style>${SHELL_CSS}</style>
<script src="/shell.js"></script>`;

const config = configFor({ LETCORD_API_URL: 'same-origin' });

const MANIFEST = {
  id: '/',
  name: config.name,
  short_name: config.name,
  description: config.web?.description,
  start_url: '/',
  display: 'standalone',
  orientation: config.orientation,
  theme_color: BRAND.court,
  background_color: BRAND.court,
  icons: ['any', 'maskable'].flatMap((purpose) =>
    [192, 512].map((size) => ({
      src: `/icons/${size}.png`,
      sizes: `${size}x${size}`,
      type: 'image/png',
      purpose,
    })),
  ),
};

const folder = process.argv[2];
writeFileSync(join(folder, 'manifest.json'), JSON.stringify(MANIFEST));

const names = readdirSync(folder, { recursive: true, encoding: 'utf8' }).map((name) =>
  name.replaceAll(sep, '/'),
);

const fontLinks = names
  .filter((name) => name.endsWith('.woff2'))
  .map((name) => `<link rel="preload" as="font" href="/${name}" fetchpriority="low" crossorigin>`);

const pageFile = join(folder, 'index.html');
const page = readFileSync(pageFile, 'utf8');
const head = [HEAD, ...fontLinks, ...writeFirstTexts(folder, page)].join('\n');
writeFileSync(pageFile, page.replace('</head>', `${head}$&`).replace('<body>', `$&${SHELL_HTML}`));

function catalogueFile(language: Language): string {
  const found = names.find((name) => new RegExp(`^_expo/.+/${language}-\\w+\\.js$`).test(name));
  if (!found) throw new Error(`The build has no script for the language "${language}"`);
  return `/${found}`;
}

const catalogueFiles = Object.fromEntries(
  without(LANGUAGES, 'en').map((language) => [language, catalogueFile(language)]),
);

const appFiles = names
  .filter((name) => OPENS_THE_APP.test(name) && !Object.values(catalogueFiles).includes(`/${name}`))
  .map((name) => ({
    url: `/${name}`,
    // A name with a hash in it needs none, and is then taken from what the page has just loaded.
    revision: /^(_expo|assets)\//.test(name)
      ? null
      : createHash('sha256')
          .update(readFileSync(join(folder, name)))
          .digest('base64url'),
  }));

buildSync({
  entryPoints: ['src/serviceWorker.ts'],
  outdir: folder,
  bundle: true,
  minify: true,
  define: { APP_FILES: JSON.stringify(appFiles), CATALOGUE_FILES: JSON.stringify(catalogueFiles) },
});
