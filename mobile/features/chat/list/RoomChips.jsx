import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { haptics } from '../../../services/haptics';
import { ROOM_FILTERS } from '../engine/roomRules';

/** `show` is one of ROOM_FILTERS, or null for all rooms. */
export function RoomChips({ show, onChoose }) {
  const { t } = useTranslation();

  function choose(choice) {
    haptics.select();
    onChoose(choice);
  }

  return (
    <View
      role="radiogroup"
      aria-label={t('chat.chips.label')}
      className="flex-row flex-wrap gap-x-1.5 px-4 pb-1"
    >
      {[null, ...Object.keys(ROOM_FILTERS)].map((choice) => (
        <Chip
          key={choice ?? 'all'}
          label={t(`chat.chips.${choice ?? 'all'}`)}
          selected={choice === show}
          onPress={() => choose(choice)}
        />
      ))}
    </View>
  );
}
