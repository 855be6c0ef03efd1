import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TabHeader } from '../../../components/Header';
import { IconButton } from '../../../components/IconButton';
import { Layer } from '../../../components/Layer';
import { refreshList } from '../../../components/PagedList';
import { Screen } from '../../../components/Screen';
import { Wordmark } from '../../../components/Wordmark';
import { useIsWide } from '../../../hooks/useIsWide';
import { afterPaint } from '../../../services/afterPaint';
import { FilterBar } from './FilterBar';
import { ProfileGrid } from './ProfileGrid';
import { profileListFor, shownList, useProfileFilter } from './profileLists';
import { useKeptFilter } from './useKeptFilter';
import { useRecentLists } from './useRecentLists';

function startOver() {
  const { store, gridRef } = shownList();
  gridRef.current?.scrollToOffset({ offset: 0, animated: false });
  refreshList(store);
}

export function ProfilesScreen() {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const isFilterKnown = useKeptFilter();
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
      {isFilterKnown ? <Grids /> : null}
    </Screen>
  );
}

/** The last few filters each keep their grid, so that going back to one draws nothing anew. */
function Grids() {
  const shown = profileListFor(useProfileFilter());
  const lists = useRecentLists(shown);

  useEffect(
    () =>
      afterPaint(() => {
        shown.store.getState().load();
      }),
    [shown],
  );

  return (
    <View className="flex-1">
      {lists.map((list) => (
        <Layer key={list.key} isShown={list === shown}>
          <ProfileGrid list={list} />
        </Layer>
      ))}
    </View>
  );
}
