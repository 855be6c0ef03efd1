import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { errorText } from '../../services/errorText';
import { useFreshMe } from '../session/useFreshMe';
import { useSession } from '../session/useSession';

export function SuspensionNotice() {
  const { t } = useTranslation();
  const until = useSession(({ me }) => me?.suspendedUntil);
  useFreshMe();
  const title = errorText({ code: 'suspended', until });
  return <Notice tone="warning" title={title} message={t('room.closed.suspended')} />;
}
