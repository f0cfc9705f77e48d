import { getTextDirection, LOCALE_NAMES, LOCALES, type Locale } from '@iou/core';
import { html, raw } from 'hono/html';
import { LEGAL_TEXTS } from './texts';
import type { LegalDocument } from './texts/legalTexts';

export const DOCUMENT_NAMES = ['terms', 'privacy'] as const;
type DocumentName = (typeof DOCUMENT_NAMES)[number];
type Html = ReturnType<typeof html>;

const STYLESHEET = `
  :root { color-scheme: light dark; --page: #f6f5f1; --card: #fff; --text: #14201b; --link: #0b6b4f }
  @media (prefers-color-scheme: dark) {
    :root { --page: #0d1210; --card: #18201c; --text: #eff3f0; --link: #63d6a7 }
  }
  body {
    max-width: 42rem; margin: auto; padding: 24px 16px;
    background: var(--page); color: var(--text); font: 1rem/1.6 system-ui, sans-serif;
  }
  body:lang(ur) { line-height: 2 }
  h1 { margin-bottom: 0; font-size: 1.875rem }
  h2 { font-size: 1.125rem }
  section { margin-block: 12px; padding: 4px 20px; border-radius: 20px; background: var(--card) }
  a { display: inline-block; padding: 10px 8px; color: var(--link) }
  a[aria-current='true'] { color: inherit; font-weight: 700; text-decoration: none }
`;

function renderSections({ sections }: LegalDocument): Html[] {
  return Object.values(sections).map(
    ([heading, ...paragraphs]) =>
      html`<section>
        <h2>${heading}</h2>
        ${paragraphs.map((paragraph) => html`<p>${paragraph}</p>`)}
      </section>`,
  );
}

function renderLanguageLinks(currentLocale: Locale): Html[] {
  return LOCALES.map(
    (locale) =>
      html`<a
        href="?lang=${locale}"
        lang="${locale}"
        aria-current="${String(locale === currentLocale)}"
        >${LOCALE_NAMES[locale]}</a
      >`,
  );
}

export async function renderLegalPage(name: DocumentName, locale: Locale): Promise<string> {
  const texts = LEGAL_TEXTS[locale];
  const { title, summary } = texts[name];
  const otherName = name === 'terms' ? 'privacy' : 'terms';
  const page = await html`<!doctype html>
    <html lang="${locale}" dir="${getTextDirection(locale)}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · IOU</title>
        <link rel="icon" href="data:," />
        ${raw(`<style>${STYLESHEET}</style>`)}
      </head>
      <body>
        <main>
          <h1>${title}</h1>
          <p>${summary}</p>
          ${renderSections(texts[name])}
        </main>
        <footer>
          <a href="${otherName}?lang=${locale}">${texts[otherName].title}</a>
          <nav aria-label="${texts.languageLabel}">${renderLanguageLinks(locale)}</nav>
        </footer>
      </body>
    </html>`;
  return page.toString();
}
