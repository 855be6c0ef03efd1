import { randomUUID } from 'node:crypto';
import formBody from '@fastify/formbody';
import { z } from 'zod';
import { checkEmail, checkPassword, isDeletionWord } from '../../contract/credentials.js';
import { deleteAccount } from '../deletion/deletion.js';
import { checkCredentials } from '../members/passwords.js';
import { toRefusal } from '../platform/errors.js';
import { hasDeletedAccount, rememberSubmission } from './deletionSubmissions.js';
import { html } from './html.js';
import { DELETION_PATH, card, renderPage, textsFor } from './layout.js';

const MAX_FORM_BYTES = 16 * 1024;

// A field that is missing or repeated counts as empty, and gets the page's own complaint.
const typedText = z.string().catch('');
const typedForm = z.object({
  email: typedText,
  password: typedText,
  confirmation: typedText,
  formId: typedText,
});

const INPUT_ATTRIBUTES = {
  email: html`type="text" inputmode="email" autocomplete="username" autocapitalize="none"`,
  password: html`type="password" autocomplete="current-password"`,
  confirmation: html`type="text" autocomplete="off"`,
};

function field(name, label, value, problem) {
  return html`<div class="field">
    <label for="${name}">${label}</label>
    <input
      id="${name}"
      name="${name}"
      value="${value}"
      spellcheck="false"
      required
      ${INPUT_ATTRIBUTES[name]}
      ${problem && html`aria-invalid="true" aria-describedby="${name}-problem"`}
    />
    ${problem && html`<p id="${name}-problem" class="problem">${problem}</p>`}
  </div>`;
}

function renderForm(ctx, reply, texts, { typed = {}, problems = {} } = {}) {
  const { title, intro, goes, stays, labels, submit } = texts.deletion;
  const [firstProblem] = Object.values(problems).filter(Boolean);
  const content = html`
    ${firstProblem && html`<p role="alert" class="problem">${firstProblem}</p>`}
    <p>${intro}</p>
    ${card(goes)} ${card(stays)}
    <form method="post" action="${DELETION_PATH}?lang=${texts.language}">
      <input type="hidden" name="formId" value="${typed.formId || randomUUID()}" />
      ${field('email', labels.email, typed.email, problems.email)}
      ${field('password', labels.password, '', problems.password)}
      ${field('confirmation', labels.confirmation, typed.confirmation, problems.confirmation)}
      <button>${submit}</button>
    </form>
  `;
  return renderPage(ctx, reply, { texts, path: DELETION_PATH, title, content });
}

function renderDone(ctx, reply, texts) {
  const { done, stays } = texts.deletion;
  const content = html`<p>${done.message}</p>
    ${card(stays)}`;
  return renderPage(ctx, reply, { texts, path: DELETION_PATH, title: done.title, content });
}

async function submitForm(ctx, { request, reply, body: typed }) {
  const texts = textsFor(ctx, request);
  const complaints = texts.deletion.problems;
  const refuse = (status, problems) =>
    renderForm(ctx, reply.code(status), texts, { typed, problems });

  const { email, problem: emailProblem } = checkEmail(typed.email);
  const problems = {
    email: emailProblem && complaints.email,
    password: typed.password === '' && complaints.password,
    confirmation: !isDeletionWord(typed.confirmation) && complaints.confirmation,
  };
  if (Object.values(problems).some(Boolean)) return refuse(400, problems);

  try {
    const { password } = checkPassword(typed.password);
    const member = await checkCredentials(ctx, { email, password, address: request.ip });
    await rememberSubmission(ctx, typed.formId, email);
    await deleteAccount(ctx, member.id);
  } catch (error) {
    const { code, status, details } = toRefusal(ctx, error);
    // The button was pressed twice or the page reloaded, and the other request got there first.
    const isRepeat =
      code === 'unauthorized' ||
      (code === 'wrong_credentials' && (await hasDeletedAccount(ctx, typed.formId, email)));
    if (isRepeat) return renderDone(ctx, reply, texts);
    if (code === 'wrong_credentials') return refuse(status, { password: complaints.credentials });
    if (details.retryAfter) reply.header('retry-after', details.retryAfter);
    return refuse(status, {
      form:
        code === 'rate_limited'
          ? complaints.tooMany(Math.ceil(details.retryAfter / 60))
          : complaints.fault,
    });
  }
  return renderDone(ctx, reply, texts);
}

export const deletionRoutes = [
  {
    method: 'GET',
    url: DELETION_PATH,
    summary: 'A page that deletes an account without the app',
    access: 'public',
    reply: 'text/html',
    handle: (ctx, { request, reply }) => renderForm(ctx, reply, textsFor(ctx, request)),
  },
  {
    method: 'POST',
    url: DELETION_PATH,
    summary: "That page's form",
    access: 'public',
    reply: 'text/html',
    body: typedForm,
    bodyType: 'application/x-www-form-urlencoded',
    setUp: (scope) => scope.register(formBody, { bodyLimit: MAX_FORM_BYTES }),
    handle: submitForm,
  },
];
