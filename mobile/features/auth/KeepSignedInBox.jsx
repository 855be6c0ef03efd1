import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';

/** The `keepSignedIn` of a form. */
export function KeepSignedInBox({ form }) {
  const { t } = useTranslation();
  const isTicked = form.values.keepSignedIn;
  return (
    <Touchable
      role="checkbox"
      label={t('account.keep.label')}
      aria-checked={isTicked}
      className="-my-2 flex-row items-center gap-2 self-start pr-2"
      onPress={() => form.setValue('keepSignedIn', !isTicked)}
    >
      <Icon
        name={isTicked ? 'checkbox' : 'square-outline'}
        size={24}
        tone={isTicked ? 'accent' : 'muted'}
      />
      <Text className="shrink">{t('account.keep.label')}</Text>
    </Touchable>
  );
}
