import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Photo } from '../../../components/photos/Photo';
import { showPhotoViewer } from '../../../components/photos/PhotoViewer';
import { UploadProgress } from '../../../components/photos/UploadProgress';
import { Touchable } from '../../../components/Touchable';
import { reportChatPhotoAction } from '../../reports/reportMessage';

const WIDTH = 220;
const HEIGHT = { min: 120, max: 290 };

/** Known before the photo has loaded, so that no row moves when it does. */
function boxFor({ width, height }) {
  const fitted = Math.round((WIDTH * height) / width);
  return { width: WIDTH, height: Math.min(Math.max(fitted, HEIGHT.min), HEIGHT.max) };
}

/** Only a partner's photo has `onReportMenu`. */
export function PhotoContent({ message, label, onReportMenu }) {
  const { t } = useTranslation();
  const { photo, localPhoto, status, progress, uploadedPhoto } = message;

  function view() {
    const action = onReportMenu && reportChatPhotoAction(message);
    showPhotoViewer({ photos: [photo], private: true, action });
  }

  return (
    <View>
      <Touchable label={label} disabled={!photo} onPress={view} onLongPress={onReportMenu}>
        <Photo
          private
          photo={photo}
          localUri={localPhoto?.uri}
          className="max-w-full rounded-[14px]"
          style={boxFor(photo ?? localPhoto)}
        />
      </Touchable>
      {status === 'sending' ? (
        <UploadProgress
          label={t('room.uploading')}
          share={uploadedPhoto ? 1 : progress}
          className="rounded-[14px]"
        />
      ) : null}
    </View>
  );
}
