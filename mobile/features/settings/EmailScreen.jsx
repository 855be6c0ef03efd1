import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHeader, goBack } from '../../components/Header';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useAbout } from '../../hooks/useAbout';
import { ContactCard } from '../about/OperatorContact';
import { useSession } from '../session/useSession';
import { ChangeEmailCard, CurrentEmailCard, EmailCodeStep } from './EmailCards';

export function EmailScreen() {
  const { t } = useTranslation();
  const me = useSession((session) => session.me);
  const canMail = useAbout().mail !== false;
  // What the code was asked for with: `{}` to confirm the address, `{ email, password }` to change it.
  const [request, setRequest] = useState(null);
  if (!me) return null;

  const leaveCodeStep = () => setRequest(null);
  const header = (
    <BackHeader title={t('account.email')} onBack={request ? leaveCodeStep : goBack} />
  );
  if (request) {
    return (
      <Screen scroll width="narrow" header={header}>
        <EmailCodeStep me={me} request={request} onDone={leaveCodeStep} />
      </Screen>
    );
  }
  return (
    <Screen scroll width="narrow" header={header}>
      <CurrentEmailCard me={me} canMail={canMail} onSent={setRequest} />
      <WayToChange me={me} canMail={canMail} onSent={setRequest} />
    </Screen>
  );
}

function WayToChange({ me, canMail, onSent }) {
  const { t } = useTranslation();
  if (!canMail) return <ContactCard message={t('settings.email.noMail')} />;
  if (me.state === 'suspended') return <Notice message={t('settings.email.suspended')} />;
  return <ChangeEmailCard onSent={onSent} />;
}
