import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { SwitchRow } from '../../components/SettingsRow';
import { openSystemSettings } from '../../services/systemSettings';
import { useSetting } from '../session/useSetting';
import { askPermission, usePushPermission } from './pushPermission';

export function PushRow() {
  const { t } = useTranslation();
  const [isOn, change] = useSetting('pushOn');
  const { permission } = usePushPermission();
  const action = {
    askable: { label: t('push.allow'), onPress: askPermission },
    refused: { label: t('push.openSettings'), onPress: openSystemSettings },
  }[permission];

  function toggle(turnOn) {
    change(turnOn);
    if (turnOn && permission === 'askable') askPermission();
  }

  return (
    <>
      <SwitchRow
        icon="notifications-outline"
        label={t('push.label')}
        detail={t('push.detail')}
        value={isOn}
        onValueChange={toggle}
      />
      {isOn && action ? (
        <Notice icon="notifications-off" message={t('push.notAllowed')} action={action} />
      ) : null}
    </>
  );
}
