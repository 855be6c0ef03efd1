import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GENDERS } from '../../../../contract/choices';
import { Chip } from '../../../components/Chip';
import { showOverlay } from '../../../components/overlays/OverlayHost';
import { haptics } from '../../../services/haptics';
import { useProfileFilter } from './profileLists';
import { RegionSheet } from './RegionSheet';

function changeFilter(change) {
  haptics.select();
  useProfileFilter.setState(change);
}

export const FilterBar = memo(function FilterBar() {
  const { t } = useTranslation();
  const { region, gender } = useProfileFilter();
  const regionName = region ? t(`common.regions.${region}`) : t('profiles.allRegions');

  async function chooseRegion() {
    const choice = await showOverlay(RegionSheet, { region });
    if (choice) changeFilter(choice);
  }

  return (
    <View className="flex-row flex-wrap gap-x-2 px-4 pb-1">
      <Chip
        opensChoices
        label={regionName}
        aria-label={t('profiles.chosenRegion', { region: regionName })}
        selected={region !== null}
        onPress={chooseRegion}
      />
      <View role="radiogroup" aria-label={t('profiles.gender')} className="flex-row gap-1">
        {[null, ...GENDERS].map((choice) => (
          <Chip
            key={choice ?? 'all'}
            label={choice ? t(`common.genders.${choice}`) : t('profiles.allGenders')}
            selected={choice === gender}
            onPress={() => changeFilter({ gender: choice })}
          />
        ))}
      </View>
    </View>
  );
});
