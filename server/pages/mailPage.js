import { mailerOf } from '../mail/mailer.js';
import { html } from './html.js';
import { renderPage, textsFor } from './layout.js';

const TEXTS = {
  en: {
    title: 'Demo mail',
    intro: 'This demo has no mail server, so its mail is shown here, newest first.',
    empty: 'No mail has been sent yet.',
    to: 'To',
  },
  ko: {
    title: '데모 메일함',
    intro: '이 데모에는 메일 서버가 없어 보낸 메일을 최신순으로 여기에 표시합니다.',
    empty: '아직 보낸 메일이 없습니다.',
    to: '받는 사람',
  },
};

function paragraph(line) {
  const isCode = /^\d+$/.test(line);
  return isCode ? html`<p><b>${line}</b></p>` : html`<p>${line}</p>`;
}

function mailCard({ to, subject, text }, labels) {
  const lines = text.split('\n').filter(Boolean);
  return html`<section>
    <h2>${subject}</h2>
    <p>${labels.to}: <b>${to}</b></p>
    ${lines.map(paragraph)}
  </section>`;
}

/** Anybody can read this page, so only a demo that has no mail server has it. */
export function attachMailPage(ctx, http) {
  const inbox = mailerOf(ctx);
  if (!inbox?.page) return;
  http.get(inbox.page, (request, reply) => {
    const texts = textsFor(ctx, request);
    const labels = TEXTS[texts.language];
    const cards = inbox.list().map((mail) => mailCard(mail, labels));
    const content = html`<p>${labels.intro}</p>
      ${cards.length > 0 ? cards : html`<section><p>${labels.empty}</p></section>`}`;
    reply.header('cache-control', 'no-store');
    return renderPage(ctx, reply, { texts, path: inbox.page, title: labels.title, content });
  });
}
