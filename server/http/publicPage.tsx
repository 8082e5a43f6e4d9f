/** The frame of every page that needs no account or script. React keeps users' text as text. */
import { BRAND } from '@core/brand';
import { currentLanguage, t } from '@core/language';
import type { ReactNode } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';

interface PublicPage {
  title: string;
  /** Shown under the title, and in the preview of a shared link. */
  description: string;
  imageUrl?: string;
  /** The page's own rules; never built from users' text. */
  css?: string;
  content?: ReactNode;
  refreshSeconds?: number;
}

const BASE_CSS = `
:root{${Object.entries(BRAND)
  .map(([name, value]) => `--${name}:${value}`)
  .join(';')}}
*{box-sizing:border-box}
body{margin:0;background:var(--page);color:var(--ink);font:16px/1.45 Manrope,system-ui,sans-serif;overflow-wrap:anywhere}
header{background:var(--court);color:white;border-radius:0 0 24px 24px}
header>div,main,footer{max-width:960px;margin:auto;padding:16px}
header a{color:var(--ball);font-weight:700;text-decoration:none}
header p{margin:0 0 8px;color:var(--mint)}
h1{margin:8px 0 4px;font-size:28px;line-height:1.2}
h2{margin:24px 0 8px;font-size:20px}
a{color:var(--court)}
.card{background:white;border:1px solid var(--mint);border-radius:16px;padding:16px;margin-bottom:12px;break-inside:avoid}
.tag{display:inline-block;background:var(--ball);border-radius:8px;padding:2px 10px;font-weight:700;font-size:14px}
table{width:100%;border-collapse:collapse}
th,td{padding:8px 6px;text-align:left}
tbody tr{border-top:1px solid var(--mint)}
.number{text-align:right;white-space:nowrap;font-variant-numeric:tabular-nums}
@media print{body,header{background:none}header,header a,header p{color:var(--ink)}footer{display:none}}`;

export const BUTTON_CSS =
  'button{min-height:48px;padding:0 24px;border:0;border-radius:24px;background:var(--court);color:white;font:inherit;font-weight:700}';

export function renderPublicPage({
  title,
  description,
  imageUrl,
  css = '',
  content,
  refreshSeconds,
}: PublicPage): string {
  // eslint-disable-next-line letcord/translated-text -- markup
  return `<!doctype html>${renderToStaticMarkup(
    <html lang={currentLanguage()}>
      <head>
        <meta charSet="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        {refreshSeconds && <meta httpEquiv="refresh" content={String(refreshSeconds)} />}
        <title>{`${title} · Letcord`}</title>
        <meta name="description" content={description} />
        <meta property="og:site_name" content="Letcord" />
        <meta property="og:title" content={title} />
        <meta property="og:description" content={description} />
        {imageUrl && <meta property="og:image" content={imageUrl} />}
        <style>{BASE_CSS + css}</style>
      </head>
      <body>
        <header>
          <div>
            <a href="/">Letcord</a>
            <h1>{title}</h1>
            <p>{description}</p>
          </div>
        </header>
        <main>{content}</main>
        <footer>
          <a href="/">{t('Find a partner, a court and a tournament on Letcord')}</a>
        </footer>
      </body>
    </html>,
  )}`;
}
