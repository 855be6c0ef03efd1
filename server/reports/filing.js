import { TEXT_RULES } from '../../contract/limits.js';
import { countCharacters } from '../../contract/text.js';
import { findMember, lockCaller } from '../members/members.js';
import { spendOnCopies } from '../photos/allowance.js';
import { insertNew } from '../platform/database/rows.js';
import { notFound } from '../platform/errors.js';
import { MESSAGE_ROW_BYTES, REPORT_RETENTION_MS } from '../platform/limits.js';
import { countReportedMember, isNewAccount } from './allowance.js';
import { withCopiesOf } from './copies.js';
import { updateTargets } from './moderationState.js';
import {
  findOpenReport,
  insertReport,
  isUrgent,
  rankReasons,
  reasonsOf,
  reviseReport,
} from './reportRows.js';
import { findTarget } from './targets.js';

const MAX_JOINED_LENGTH = 5 * TEXT_RULES.reportNote.max;

/** Differs once the words or the set of photos do. Of all targets only a profile can be edited. */
function profileContentOf({ nickname, statusMessage }, photos) {
  const photoIds = photos.map(({ id }) => id).sort();
  return `${nickname} ${statusMessage} ${photoIds.join(' ')}`;
}

/** Past the reporter's daily allowance, only the newest message is copied. */
async function messagesThatFit(ctx, reporterId, messages) {
  if (messages.length === 0) return messages;
  const sizeOf = ({ text }) => MESSAGE_ROW_BYTES + Buffer.byteLength(text ?? '');
  const bytes = messages.reduce((sum, message) => sum + sizeOf(message), 0);
  return (await spendOnCopies(ctx, reporterId, [bytes])) ? messages : messages.slice(0, 1);
}

/** What the report is to keep. A repeat is taken even if the first report has hidden its target. */
async function gatherEvidence(ctx, reporter, request) {
  const target =
    (await findTarget(ctx, reporter, request)) ?? (await findOpenReport(ctx, reporter.id, request));
  if (!target || target.subjectId === reporter.id) throw notFound();
  const { subjectId, text, photos = [] } = target;
  const messages = await messagesThatFit(ctx, reporter.id, target.messages ?? []);
  const subject = await findMember(ctx, subjectId);
  const profileContent =
    request.targetType === 'profile' ? profileContentOf(subject, photos) : null;
  return { subject, text, photos, messages, profileContent };
}

async function addReport(tx, reporter, request, { subject, text, profileContent }) {
  const { targetType, targetId, reason, note, address } = request;
  await countReportedMember(tx, reporter, subject.id, address);
  // A deletion sets the expiry only of the reports that it finds.
  const cameAfterDeletion = (await findMember(tx, subject.id)).deletedAt !== null;
  return insertReport(tx, reporter, subject, {
    targetType,
    targetId,
    reason,
    note: note || null,
    text,
    profileContent,
    reporterIsNew: Number(isNewAccount(tx, reporter)),
    expiresAt: cameAfterDeletion ? tx.clock.now() + REPORT_RETENTION_MS : null,
  });
}

function joinTexts(earlier, later) {
  if (!later || earlier?.includes(later)) return earlier;
  const joined = earlier ? `${earlier}\n${later}` : later;
  return countCharacters(joined) > MAX_JOINED_LENGTH ? earlier : joined;
}

/** A repeat adds its note, its reason and any changed text. */
function amendReport(tx, report, request, { text, profileContent }) {
  const [reason, ...otherReasons] = rankReasons([...reasonsOf(report), request.reason]);
  return reviseReport(tx, report, {
    reason,
    otherReasons: otherReasons.join() || null,
    urgent: Number(isUrgent(reason)),
    note: joinTexts(report.note, request.note),
    text: joinTexts(report.text, text),
    profileContent,
  });
}

const photosIn = (messages) => messages.flatMap(({ photo }) => photo ?? []);

async function keepEvidence(tx, reportId, { photos, messages }) {
  await insertNew(tx, 'reportPhotos', [
    ...photos.map(({ id }, position) => ({ reportId, originalId: id, position })),
    ...photosIn(messages).map(({ id }) => ({ reportId, originalId: id, position: null })),
  ]);
  await insertNew(
    tx,
    'reportMessages',
    messages.map(({ seq, senderId, kind, text, photo, createdAt }) => ({
      reportId,
      seq,
      senderId,
      kind,
      text,
      originalPhotoId: photo?.id ?? null,
      createdAt,
    })),
  );
}

/**
 * Takes `{ targetType, targetId, reason, note, address }` and gives the report's id. What the
 * reporter could see when they asked is kept, even if it is hidden or deleted during the copying.
 */
export async function fileReport(ctx, reporter, request) {
  const evidence = await gatherEvidence(ctx, reporter, request);
  const originals = [...evidence.photos, ...photosIn(evidence.messages)];
  return withCopiesOf(ctx, reporter.id, originals, async (tx) => {
    await lockCaller(tx, reporter.id, [evidence.subject.id]);
    const earlier = await findOpenReport(tx, reporter.id, request);
    const report = earlier
      ? await amendReport(tx, earlier, request, evidence)
      : await addReport(tx, reporter, request, evidence);
    await keepEvidence(tx, report.id, evidence);
    await updateTargets(tx, report.subjectId, [report]);
    return report.id;
  });
}
