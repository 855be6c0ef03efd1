import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { BackHeader, goBack } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { useSession } from '../session/useSession';
import { Consequences } from './Consequences';
import { DeletionForm, DeletionWarning } from './DeletionForm';

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const me = useSession((session) => session.me);
  if (!me) return null;

  return (
    <Screen scroll width="narrow" header={<BackHeader title={t('deletion.title')} />}>
      <DeletionWarning me={me} />
      <Consequences me={me} />
      <Card>
        <DeletionForm onKeep={goBack} />
      </Card>
    </Screen>
  );
}
