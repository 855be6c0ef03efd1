import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { FactRow } from '../../../components/FactRow';
import { Carousel } from '../../../components/photos/Carousel';
import { showPhotoViewer } from '../../../components/photos/PhotoViewer';
import { Text } from '../../../components/Text';
import { useIsWide } from '../../../hooks/useIsWide';
import { limitLines } from '../../../services/limitLines';
import { reportPhotoAction } from '../../reports/report';
import { Activity } from './Activity';

const STATUS_LINES = 3;

/** A card, a post or a chat may have brought a newer main photo than the profile's set has. */
function photosOf({ photo, photos }) {
  if (!photo) return [];
  return photos?.[0]?.id === photo.id ? photos : [photo];
}

/** A member's photos, name and facts, then `children`. `isBrief` keeps to one photo and the name. */
export function ProfileSummary({ profile, isBrief, children }) {
  const photos = photosOf(profile).slice(0, isBrief ? 1 : undefined);
  // A wide window is seldom tall, and Report and Block should not be out of sight.
  const photoShape = useIsWide() ? 'aspect-[4/3]' : 'aspect-square';
  return (
    <Card flush>
      {photos.length > 0 ? (
        <Carousel
          photos={photos}
          className={photoShape}
          onPressPhoto={(index) =>
            showPhotoViewer({ photos, index, action: reportPhotoAction(profile) })
          }
        />
      ) : null}
      <View className="gap-0.5 p-4">
        <Text variant="title">{profile.nickname}</Text>
        {isBrief ? null : <Facts profile={profile} />}
      </View>
      {children}
    </Card>
  );
}

function Facts({ profile: { activity, gender, ageBand, regionCode, statusMessage } }) {
  const { t } = useTranslation();
  const genderName = gender && t(`common.genders.${gender}`);
  const ageBandName = t(`common.ageBands.${ageBand}`);
  return (
    <>
      {activity ? <Activity activity={activity} variant="secondary" /> : null}
      <View className="mt-2.5 flex-row flex-wrap gap-x-5 gap-y-2">
        <FactRow icon="person" text={[genderName, ageBandName].filter(Boolean).join(' · ')} />
        <FactRow icon="location" text={t(`common.regions.${regionCode}`)} />
      </View>
      {statusMessage ? (
        <View className="mt-2.5 rounded-2xl rounded-tl bg-field px-4 py-3">
          <Text>{limitLines(statusMessage, STATUS_LINES)}</Text>
        </View>
      ) : null}
    </>
  );
}
