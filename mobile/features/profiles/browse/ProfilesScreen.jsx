import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TabHeader } from '../../../components/Header';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { PagedList, refreshList } from '../../../components/PagedList';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { Wordmark } from '../../../components/Wordmark';
import { BAR_TEXT_SCALE } from '../../../constants/layout';
import { useIsWide } from '../../../hooks/useIsWide';
import { FilterBar } from './FilterBar';
import { PlaceholderCards, ProfileCard } from './ProfileCard';
import { NO_FILTER, profileListFor, useProfileFilter } from './profileLists';
import { useGridColumns } from './useGridColumns';
import { useScrollMemory } from './useScrollMemory';

const drawCard = ({ item }) => <ProfileCard card={item} />;

export function ProfilesScreen() {
  const { t } = useTranslation();
  const filter = useProfileFilter();
  const list = profileListFor(filter);
  const columns = useGridColumns();
  const scrollMemory = useScrollMemory(list);
  const isWide = useIsWide();

  // Newcomers join at the top, so looking for them further down would move the member's place.
  useFocusEffect(
    useCallback(() => {
      const pages = list.store.getState();
      if (pages.status === 'ready' && list.scrollOffset <= 0) pages.revalidate();
    }, [list]),
  );

  function startOver() {
    scrollMemory.ref.current.scrollToOffset({ offset: 0, animated: false });
    refreshList(list.store);
  }

  const isFiltered = filter.region !== null || filter.gender !== null;
  const reset = {
    label: t('profiles.resetFilters'),
    onPress: () => useProfileFilter.setState(NO_FILTER),
  };

  return (
    <Screen
      width="wide"
      header={
        <TabHeader
          title={t('common.tabs.profiles')}
          actions={<IconButton icon="refresh" label={t('profiles.refresh')} onPress={startOver} />}
        >
          {isWide ? null : <Wordmark />}
        </TabHeader>
      }
    >
      <FilterBar />
      <PagedList
        {...scrollMemory}
        testID="profile-grid"
        store={list.store}
        numColumns={columns}
        renderItem={drawCard}
        header={<FreeFiltersNote />}
        loading={<PlaceholderCards columns={columns} />}
        empty={{
          icon: 'search-outline',
          title: t('profiles.noMatch'),
          message: isFiltered ? t('profiles.noMatchHint') : t('profiles.nobodyYet'),
          action: isFiltered ? reset : null,
        }}
      />
    </Screen>
  );
}

function FreeFiltersNote() {
  const { t } = useTranslation();
  return (
    <View className="-my-1 flex-row items-center gap-1.5 px-1">
      <Icon name="checkmark-circle" size={16} />
      <Text variant="secondary" maxFontSizeMultiplier={BAR_TEXT_SCALE} className="shrink">
        {t('profiles.filtersAreFree')}
      </Text>
    </View>
  );
}
