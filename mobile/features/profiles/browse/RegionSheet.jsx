import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { REGION_CODES } from '../../../../contract/choices';
import { ChoiceTile } from '../../../components/ChoiceTile';
import { Sheet } from '../../../components/overlays/Sheet';

// Three to a row where they fit, and fewer on a small phone or with large text.
const NARROWEST_TILE = { minWidth: 104 };

/** Closes with `{ region }`, where null is all regions, or with nothing when dismissed. */
export function RegionSheet({ region, offersAll = true, close }) {
  const { t } = useTranslation();
  const choices = offersAll ? [null, ...REGION_CODES] : REGION_CODES;
  return (
    <Sheet title={t('profiles.region')} onClose={close}>
      <View
        role="radiogroup"
        aria-label={t('profiles.region')}
        className="flex-row flex-wrap gap-2"
      >
        {choices.map((choice) => (
          <View key={choice ?? 'all'} className="min-w-[30%] grow">
            <ChoiceTile
              label={choice ? t(`common.regions.${choice}`) : t('profiles.allRegions')}
              selected={choice === region}
              style={NARROWEST_TILE}
              onPress={() => close({ region: choice })}
            />
          </View>
        ))}
      </View>
    </Sheet>
  );
}
