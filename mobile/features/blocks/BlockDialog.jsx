import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/overlays/Dialog';

/** Closes with `{ keepRoom }` for a yes. */
export function BlockDialog({ name, hasRoom, close }) {
  const { t } = useTranslation();
  return (
    <Dialog
      destructive
      icon="ban-outline"
      title={t('blocks.title', { name })}
      message={t('blocks.message')}
      onDismiss={() => close()}
    >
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
      <Button variant="secondary" label={t('common.cancel')} onPress={() => close()} />
    </Dialog>
  );
}
