/** What the page paints before the app's script has come: the outline of Welcome, a tab or another screen. */
import { LANGUAGES, type Language } from '@core/language';
import { MARK_SVG } from '@core/logo';
import { COLUMN_WIDTH, radius, SHORT_WINDOW, space, TOUCH_SIZE } from '@/theme/metrics';
import { NET, netPaths } from '@/theme/net';
import { darkPalette, lightPalette } from '@/theme/palettes';
import { readAppCatalogue } from './firstTexts';

// These follow from the screens' text, and a browser test holds them to it.
const HEADER_HEIGHT = 88;
const SHORT_HEADER_HEIGHT = 64;
const WELCOME_BELOW_MARK = 384;

const colours = (palette: typeof lightPalette): string =>
  (['surround', 'background', 'surfaceVariant', 'court', 'courtLight'] as const)
    .map((name) => `--${name}:${palette[name]}`)
    .join(';');

export const SHELL_CSS = `
#shell{${colours(lightPalette)};position:fixed;inset:0;z-index:1;background:var(--surround)}
[data-appearance=dark] #shell{${colours(darkPalette)}}
@media (prefers-color-scheme:dark){html:not([data-appearance=light]) #shell{${colours(darkPalette)}}}
#shell>div{display:none;flex-direction:column;height:100%;max-width:${COLUMN_WIDTH}px;margin:auto;background:var(--background)}
html:not([data-opening]) #shell .welcome,[data-opening=tab] #shell .tab,[data-opening=page] #shell .page{display:flex}
#shell .welcome,#shell .header{background:linear-gradient(to bottom right,var(--court),var(--courtLight))}
#shell .welcome{align-items:center;justify-content:center}
#shell .welcome svg{flex:none;width:220px;margin-bottom:${WELCOME_BELOW_MARK}px}
#shell .header{height:${HEADER_HEIGHT}px;border-radius:0 0 ${radius.sheet}px ${radius.sheet}px}
@media (max-height:${SHORT_WINDOW - 1}px){#shell .header{height:${SHORT_HEADER_HEIGHT}px}}
#shell .net{width:100%;height:${NET.height}px;margin-top:auto}
#shell .title{width:40%;height:24px;margin:20px 54px;border-radius:${radius.chip}px;background:var(--surfaceVariant)}
#shell p{position:absolute;inset:50% ${space.xl}px auto;max-width:320px;margin:auto;padding:${space.lg}px;border-radius:${radius.card}px;background:${lightPalette.surface};color:${lightPalette.onSurface};font:16px/24px system-ui;text-align:center}
#shell a{display:block;color:${lightPalette.primary};font-weight:bold;line-height:${TOUCH_SIZE}px}`;

function failureNotice(language: Language): string {
  const [reason, action] = ['This screen couldn’t load. Check your connection.', 'Try again'].map(
    (text) => (language === 'en' ? text : readAppCatalogue(language)[text]),
  );
  return `<p lang="${language}" role="alert" hidden>${reason} <a href="">${action}</a></p>`;
}

const { cord, body } = netPaths(COLUMN_WIDTH, NET.height);

export const SHELL_HTML = `
<div id="shell">
  <div class="welcome" aria-hidden="true">${MARK_SVG}</div>
  <div class="tab" aria-hidden="true">
    <div class="header"></div>
    <svg class="net" viewBox="0 0 ${COLUMN_WIDTH} ${NET.height}" preserveAspectRatio="none">
      <path d="${body}" style="fill:var(--court)"/>
      <path d="${cord}" fill="none" stroke="${lightPalette.outline}" stroke-opacity=".45" stroke-width="${NET.tape + 1.5}"/>
      <path d="${cord}" fill="none" stroke="${lightPalette.tape}" stroke-width="${NET.tape}"/>
    </svg>
  </div>
  <div class="page"><div class="title"></div></div>
  ${LANGUAGES.map(failureNotice).join('')}
  <noscript><p>Letcord needs JavaScript.</p></noscript>
</div>`;
