import { readFileSync } from 'node:fs';
import Negotiator from 'negotiator';
import { html } from './html.js';
import { english } from './texts/en.js';
import { korean } from './texts/ko.js';

const TEXTS = { en: english, ko: korean };
const LANGUAGES = Object.keys(TEXTS);
const STYLES = html([`<style>${readFileSync(new URL('page.css', import.meta.url))}</style>`]);

export const LEGAL_PAGES = ['terms', 'privacy', 'child-safety'];
export const DELETION_PATH = '/delete-account';

/** The texts in the language that `?lang=` names, or else the one that the browser prefers. */
export function textsFor(ctx, request) {
  const named = LANGUAGES.find((language) => language === String(request.query.lang).toLowerCase());
  const language = named ?? new Negotiator(request).language(LANGUAGES) ?? 'en';
  return { language, ...TEXTS[language](ctx.config) };
}

export function card({ title, points }) {
  return html`<section>
    <h2>${title}</h2>
    <ul>
      ${points.map((point) => html`<li>${point}</li>`)}
    </ul>
  </section>`;
}

function contactCard({ contact }, { contactEmail: email, operatorName }) {
  return html`<section>
    <h2>${contact.title}</h2>
    ${operatorName && html`<p>${contact.operator} ${operatorName}</p>`}
    <p>${email ? html`${contact.writeTo} <a href="mailto:${email}">${email}</a>` : contact.none}</p>
  </section>`;
}

function navigation(texts, currentPath) {
  const pages = [
    ...LEGAL_PAGES.map((name) => [`/legal/${name}`, texts.legal[name].title]),
    [DELETION_PATH, texts.deletion.title],
  ];
  return pages.map(([path, title]) => {
    const current = path === currentPath ? 'page' : 'false';
    return html`<a href="${path}?lang=${texts.language}" aria-current="${current}">${title}</a>`;
  });
}

/** Gives the whole document around `content`, and marks the reply as one. */
export function renderPage(ctx, reply, { texts, path, title, content }) {
  const { language, otherLanguage: other } = texts;
  reply.type('text/html; charset=utf-8').header('content-language', language);
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · ${texts.product}</title>
        ${STYLES}
      </head>
      <body>
        <header>
          <span class="wordmark"><b>Profile</b>Chat</span>
          <a href="${path}?lang=${other.code}" lang="${other.code}">${other.name}</a>
        </header>
        <main>
          <h1>${title}</h1>
          ${content} ${contactCard(texts, ctx.config)}
        </main>
        <nav>${navigation(texts, path)}</nav>
      </body>
    </html>`.text;
}
