import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ageBandOf, ageOn, dateInSeoul } from '../../../contract/age';
import { Button } from '../../components/Button';
import { Card, CardFooter } from '../../components/Card';
import { FactRow } from '../../components/FactRow';
import { Photo } from '../../components/photos/Photo';
import { HiddenTag } from '../../components/photos/PhotoTag';
import { showPhotoViewer } from '../../components/photos/PhotoViewer';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { limitLines } from '../../services/limitLines';

const STATUS_LINES = 3;

const ageBandToday = (birthDate) => ageBandOf(ageOn(birthDate, dateInSeoul(Date.now())));

export function MyProfileCard({ me }) {
  const { t } = useTranslation();
  const mainPhoto = me.photos.find(({ hidden }) => !hidden) ?? me.photos[0];
  return (
    <Card flush>
      <View className="gap-4 p-4">
        <View className="gap-1">
          <Text variant="title">{me.nickname}</Text>
          {me.statusMessage ? (
            <Text tone="muted">{limitLines(me.statusMessage, STATUS_LINES)}</Text>
          ) : null}
        </View>
        <View className="flex-row flex-wrap items-center gap-3">
          <View className="shrink grow gap-2">
            <FactRow icon="calendar" text={t(`common.ageBands.${ageBandToday(me.birthDate)}`)} />
            <FactRow icon="location" text={t(`common.regions.${me.regionCode}`)} />
            <FactRow icon={me.gender} text={t(`common.genders.${me.gender}`)} />
          </View>
          <Touchable
            label={t('settings.viewPhotos')}
            disabled={me.photos.length === 0}
            onPress={() => showPhotoViewer({ photos: me.photos })}
          >
            <Photo photo={mainPhoto} className="h-28 w-28 rounded-3xl" />
            {mainPhoto?.hidden ? <HiddenTag /> : null}
          </Touchable>
        </View>
      </View>
      <CardFooter>
        <Button
          icon="pencil"
          label={t('account.profile.edit')}
          className="grow"
          disabled={me.state === 'suspended'}
          onPress={() => router.navigate('/edit-profile')}
        />
      </CardFooter>
    </Card>
  );
}
