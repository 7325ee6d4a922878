import { village } from '../../rules/village.js';
import { html } from './html.js';

const PREVIEW_LENGTH = 200;

/** A whole page, with the tags from which messaging apps draw a link's preview. */
export function layout({ t, language, publicUrl }, { title, summary, imageUrl, appPath, content }) {
  const description = [...summary].slice(0, PREVIEW_LENGTH).join('');
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · ${village.name}</title>
        <meta name="description" content="${description}" />
        <meta property="og:type" content="article" />
        <meta property="og:site_name" content="${village.name}" />
        <meta property="og:title" content="${title}" />
        <meta property="og:description" content="${description}" />
        ${imageUrl && html`<meta property="og:image" content="${publicUrl}${imageUrl}" />`}
        <link rel="stylesheet" href="/pages/style.css" />
      </head>
      <body>
        <header>${village.name}</header>
        <main>
          <h1>${title}</h1>
          ${content}
          <p><a class="button" href="villagecivic://${appPath}">${t('pages.openInApp')}</a></p>
        </main>
        <footer>${t('pages.getTheApp')} <a href="/pages/privacy">${t('privacy.title')}</a></footer>
      </body>
    </html>`.source;
}
