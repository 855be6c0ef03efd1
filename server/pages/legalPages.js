import { html } from './html.js';
import { LEGAL_PAGES, card, renderPage, textsFor } from './layout.js';

// Change it with any of the legal texts.
const IN_EFFECT_FROM = new Date('2027-01-11');

export const legalRoutes = LEGAL_PAGES.map((name) => {
  const path = `/legal/${name}`;
  return {
    method: 'GET',
    url: path,
    summary: `The ${name} page, in English or Korean`,
    access: 'public',
    reply: 'text/html',
    handle(ctx, { request, reply }) {
      const texts = textsFor(ctx, request);
      const { title, intro, sections } = texts.legal[name];
      const date = IN_EFFECT_FROM.toLocaleDateString(texts.language, {
        dateStyle: 'long',
        timeZone: 'UTC',
      });
      const content = html`<p>${texts.inEffectFrom} ${date}</p>
        <p>${intro}</p>
        ${sections.map(card)}`;
      return renderPage(ctx, reply, { texts, path, title, content });
    },
  };
});
