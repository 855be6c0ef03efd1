import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/overlays/Dialog';
import { LoadingView } from '../../components/StateViews';
import { nameOf } from '../../services/memberName';
import { useHasListedRoom } from './useHasListedRoom';

/** Closes with `{ keepRoom }` for a yes. */
export function BlockDialog({ member, close }) {
  const { t } = useTranslation();
  const hasRoom = useHasListedRoom(member);
  return (
    <Dialog
      destructive
      icon="ban-outline"
      title={t('blocks.title', { name: nameOf(member) })}
      message={t('blocks.message')}
      onDismiss={() => close()}
    >
      {hasRoom === null ? <WaitingForChoices /> : <Choices hasRoom={hasRoom} close={close} />}
      <Button variant="secondary" label={t('common.cancel')} onPress={() => close()} />
    </Dialog>
  );
}

/** As tall as two choices, so that neither arrives under a thumb on its way to Cancel. */
function WaitingForChoices() {
  return (
    <View className="h-[108px] justify-center">
      <LoadingView compact />
    </View>
  );
}

function Choices({ hasRoom, close }) {
  const { t } = useTranslation();
  return (
    <>
      <Button
        variant="danger"
        label={hasRoom ? t('blocks.blockAndRemove') : t('blocks.block')}
        onPress={() => close({ keepRoom: false })}
      />
      {hasRoom ? (
        <Button
          variant="dangerTinted"
          label={t('blocks.blockAndKeep')}
          onPress={() => close({ keepRoom: true })}
        />
      ) : null}
    </>
  );
}
