import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { SuspensionNotice } from './SuspensionNotice';
import { useSession } from './useSession';

/** Tells a suspended or hidden member so. Draws nothing for anyone else. */
export function ModerationNotices() {
  const { t } = useTranslation();
  const me = useSession((session) => session.me);

  if (me?.state === 'suspended')
    return <SuspensionNotice message={t('settings.suspended.message')} />;
  if (!me?.hidden) return null;
  return (
    <Notice
      tone="warning"
      icon="eye-off"
      title={t('settings.hidden.title')}
      message={t('settings.hidden.message')}
    />
  );
}
