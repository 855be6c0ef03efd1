import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useAbout } from '../../hooks/useAbout';
import { errorText } from '../../services/errorText';
import { useSession } from './useSession';

/** Until when, why, and whom to write to. `message` says what it means on this screen. */
export function SuspensionNotice({ message }) {
  const { t } = useTranslation();
  const until = useSession(({ me }) => me?.suspendedUntil);
  const reason = useSession(({ me }) => me?.suspensionReason);
  const { contactEmail } = useAbout();

  const title = until ? errorText({ code: 'suspended', until }) : t('settings.suspended.forGood');
  const lines = [
    reason && t('settings.suspended.reason', { reason: t(`reports.reasons.${reason}`) }),
    message,
    contactEmail
      ? t('settings.suspended.appeal', { contactEmail })
      : t('settings.suspended.appealNoContact'),
  ];
  return <Notice tone="danger" title={title} message={lines.filter(Boolean).join('\n')} />;
}
