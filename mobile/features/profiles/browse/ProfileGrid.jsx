import { memo, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { PagedList } from '../../../components/PagedList';
import { Text } from '../../../components/Text';
import { PlaceholderCards, ProfileCard } from './ProfileCard';
import { NO_FILTER, shownList, useProfileFilter } from './profileLists';
import { useGridColumns } from './useGridColumns';
import { useScrollMemory } from './useScrollMemory';

// After a long jump the list would keep every card that it had drawn on the way.
const SPARE_ROWS = 2;

const drawCard = ({ item }) => <ProfileCard memberId={item.id} />;

/** The cards of one filter's `list`, from `profileListFor`. */
export const ProfileGrid = memo(function ProfileGrid({ list }) {
  const { t } = useTranslation();
  const columns = useGridColumns();
  const scrollMemory = useScrollMemory(list);
  const isHidden = useCallback(() => list !== shownList(), [list]);
  const reset = {
    label: t('profiles.resetFilters'),
    onPress: () => useProfileFilter.setState(NO_FILTER),
  };

  return (
    <PagedList
      {...scrollMemory}
      testID="profile-grid"
      store={list.store}
      isHidden={isHidden}
      numColumns={columns}
      maxItemsInRecyclePool={columns * SPARE_ROWS}
      renderItem={drawCard}
      header={<FreeFiltersNote />}
      loading={<PlaceholderCards columns={columns} />}
      empty={{
        icon: 'search-outline',
        title: t('profiles.noMatch'),
        message: list.isFiltered ? t('profiles.noMatchHint') : t('profiles.nobodyYet'),
        action: list.isFiltered ? reset : null,
      }}
    />
  );
});

function FreeFiltersNote() {
  const { t } = useTranslation();
  return (
    <View className="-my-1 flex-row items-center gap-1.5 px-1">
      <Icon name="checkmark-circle" size={16} />
      <Text capped variant="secondary" className="shrink">
        {t('profiles.filtersAreFree')}
      </Text>
    </View>
  );
}
