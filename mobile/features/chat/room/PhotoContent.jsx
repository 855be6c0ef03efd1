import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Photo } from '../../../components/photos/Photo';
import { showPhotoViewer } from '../../../components/photos/PhotoViewer';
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
  const { photo, localPhoto, status, progress = 0, uploadedPhoto } = message;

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
      {status === 'sending' ? <UploadProgress share={uploadedPhoto ? 1 : progress} /> : null}
    </View>
  );
}

function UploadProgress({ share }) {
  const { t } = useTranslation();
  const percent = Math.round(share * 100);
  return (
    <View
      role="progressbar"
      aria-label={t('chat.uploading')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="absolute inset-x-3 bottom-3 h-1.5 overflow-hidden rounded-full bg-scrim/40"
    >
      <View className="h-full rounded-full bg-on-scrim" style={{ width: `${percent}%` }} />
    </View>
  );
}
