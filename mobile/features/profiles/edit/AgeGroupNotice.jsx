import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/Notice';
import { useSession } from '../../session/useSession';

export function AgeGroupNotice() {
  const { t } = useTranslation();
  const ageGroup = useSession((session) => session.me?.ageGroup);
  if (!ageGroup) return null;
  return <Notice icon="shield-checkmark" message={t(`account.ageGroup.${ageGroup}`)} />;
}
