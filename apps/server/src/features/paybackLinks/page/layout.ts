import { createHash } from 'node:crypto';
import { getTextDirection, LOCALE_NAMES, LOCALES } from '@iou/core';
import type { Response } from 'express';
import { html, raw } from 'hono/html';
import { COPY_SCRIPT } from './copyScript';
import type { Html } from './markup';
import { buildPageUrl, type PageContext, type PagePath } from './pageContext';
import { buildStylesheet } from './stylesheet';

export interface Page {
  context: PageContext;
  /** Chat apps show it in the link preview, so it holds neither the amount nor the item's title. */
  title: string;
  content: Html;
  /** Where the language switcher leads. The default is the request page. */
  location?: { path: PagePath; query?: Record<string, string> };
}

function renderLanguageSwitcher({ context, location }: Page): Html {
  const links = LOCALES.map((locale) => {
    const url = buildPageUrl(context, location?.path ?? '', { ...location?.query, lang: locale });
    const currentAttribute = locale === context.locale && raw('aria-current="true"');
    return html`<a href="${url}" lang="${locale}" ${currentAttribute}>${LOCALE_NAMES[locale]}</a>`;
  });
  return html`<nav aria-label="${context.messages.language}">${links}</nav>`;
}

function renderDocument(page: Page, stylesheet: string): Html {
  const { locale, messages } = page.context;
  return html`<!doctype html>
    <html lang="${locale}" dir="${getTextDirection(locale)}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex, nofollow" />
        <meta name="format-detection" content="telephone=no" />
        <title>${page.title}</title>
        <meta property="og:title" content="${page.title}" />
        <meta property="og:description" content="${messages.previewDescription}" />
        <link rel="icon" href="data:," />
        ${raw(`<style>${stylesheet}</style>`)}
      </head>
      <body>
        <main>${page.content}</main>
        ${renderLanguageSwitcher(page)}
      </body>
    </html>`;
}

function buildHashSource(inlineSource: string): string {
  return `'sha256-${createHash('sha256').update(inlineSource).digest('base64')}'`;
}

/** The Content-Security-Policy allows only the page's own style, script, fonts and forms. */
export async function sendPage(response: Response, page: Page): Promise<void> {
  const stylesheet = buildStylesheet(page.context.basePath);
  const policy = [
    "default-src 'none'",
    `style-src ${buildHashSource(stylesheet)}`,
    `script-src ${buildHashSource(COPY_SCRIPT)}`,
    "font-src 'self'",
    'img-src data:',
    "form-action 'self'",
    "base-uri 'none'",
    "frame-ancestors 'none'",
  ];
  const document = await renderDocument(page, stylesheet);
  response
    .set('Content-Security-Policy', policy.join('; '))
    .set('Content-Language', page.context.locale)
    .set('X-Robots-Tag', 'noindex, nofollow')
    .type('html')
    .send(document.toString());
}
