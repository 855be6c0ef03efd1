import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { FactRow } from '../../components/FactRow';
import { Text } from '../../components/Text';
import { useSession } from '../session/useSession';

function Facts({ title, tone, facts }) {
  return (
    <Card className="gap-3">
      <Text role="heading" variant="strong">
        {title}
      </Text>
      {facts.filter(Boolean).map(({ icon, text }) => (
        <FactRow key={icon} icon={icon} tone={tone} text={text} />
      ))}
    </Card>
  );
}

/** A reported member reads the same as anybody else, so that it reveals no report. */
export function useEmailFact() {
  const { t } = useTranslation();
  const isSuspended = useSession(({ me }) => me?.state === 'suspended');
  return isSuspended ? t('deletion.stays.heldEmail') : t('deletion.stays.email');
}

/** What deleting the account removes, and what it leaves. */
export function Consequences({ me }) {
  const { t } = useTranslation();
  const emailFact = useEmailFact();
  const goes = [
    me.pointBalance > 0 && {
      icon: 'diamond-outline',
      text: t('deletion.goes.points', { count: me.pointBalance }),
    },
    { icon: 'person-outline', text: t('deletion.goes.profile') },
    { icon: 'images-outline', text: t('deletion.goes.photos') },
    { icon: 'newspaper-outline', text: t('deletion.goes.posts') },
    { icon: 'phone-portrait-outline', text: t('deletion.goes.devices') },
  ];
  const stays = [
    { icon: 'chatbubbles-outline', text: t('deletion.stays.messages') },
    { icon: 'flag-outline', text: t('deletion.stays.reports') },
    { icon: 'receipt-outline', text: t('deletion.stays.purchases') },
    { icon: 'mail-outline', text: emailFact },
  ];
  return (
    <>
      <Facts title={t('deletion.goes.title')} tone="danger" facts={goes} />
      <Facts title={t('deletion.stays.title')} tone="neutral" facts={stays} />
    </>
  );
}
