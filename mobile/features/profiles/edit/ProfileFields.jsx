import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GENDERS } from '../../../../contract/choices';
import { TEXT_RULES } from '../../../../contract/limits';
import { Card } from '../../../components/Card';
import { ChoiceField } from '../../../components/ChoiceField';
import { LabelledField } from '../../../components/LabelledField';
import { showOverlay } from '../../../components/overlays/OverlayHost';
import { SelectField } from '../../../components/SelectField';
import { Text } from '../../../components/Text';
import { TextField } from '../../../components/TextField';
import { PhotoTiles } from '../../photos/PhotoTiles';
import { RegionSheet } from '../browse/RegionSheet';

export function ProfileFields({ form }) {
  const { t } = useTranslation();
  return (
    <View pointerEvents={form.isSending ? 'none' : 'auto'} className="gap-4">
      <Card className="gap-3">
        <Text variant="section">{t('account.profile.photos')}</Text>
        <PhotoTiles hasMainPhoto photos={form.photos} error={form.errors.photos} />
      </Card>
      <Card className="gap-4">
        <Text variant="section">{t('account.profile.about')}</Text>
        <TextField
          label={t('account.profile.nickname')}
          hint={t('account.profile.nicknameHint', TEXT_RULES.nickname)}
          rule={TEXT_RULES.nickname}
          autoCapitalize="none"
          autoCorrect={false}
          readOnly={form.isSending}
          {...form.textField('nickname')}
        />
        <ChoiceField
          label={t('account.profile.gender')}
          choices={GENDERS.map((value) => ({
            value,
            icon: value,
            label: t(`common.genders.${value}`),
          }))}
          value={form.values.gender}
          error={form.errors.gender}
          onChange={(gender) => form.setValue('gender', gender)}
        />
        <RegionField form={form} />
        <TextField
          multiline
          label={t('account.profile.statusMessage')}
          placeholder={t('account.profile.statusPlaceholder')}
          hint={t('account.profile.optional')}
          rule={TEXT_RULES.statusMessage}
          readOnly={form.isSending}
          {...form.textField('statusMessage')}
        />
      </Card>
    </View>
  );
}

function RegionField({ form }) {
  const { t } = useTranslation();
  const { regionCode } = form.values;

  async function choose() {
    const choice = await showOverlay(RegionSheet, { region: regionCode, offersAll: false });
    if (choice) form.setValue('regionCode', choice.region);
  }

  return (
    <LabelledField label={t('account.profile.region')} error={form.errors.regionCode}>
      <SelectField
        label={t('account.profile.region')}
        icon="location-outline"
        value={regionCode && t(`common.regions.${regionCode}`)}
        placeholder={t('account.profile.chooseRegion')}
        onPress={choose}
      />
    </LabelledField>
  );
}
