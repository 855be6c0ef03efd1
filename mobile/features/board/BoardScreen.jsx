import { router } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { TabHeader } from '../../components/Header';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { appEvents } from '../../services/appEvents';
import { POSTS, records } from '../../services/cache/records';
import { keepBannerClear } from '../chat/arrivals';
import { PostCard } from './PostCard';
import { useFeed } from './posts';

const drawPost = ({ item }) => <PostCard postId={item.id} />;
const photoCountOf = ({ id }) => records.getState().posts.get(id)?.photos.length;
const write = () => router.navigate('/write-post');

export function BoardScreen() {
  const { t } = useTranslation();
  const listRef = useRef(null);

  useEffect(
    () =>
      appEvents.on('postPublished', ({ post }) => {
        POSTS.keep([post]);
        // Stops the list from holding its place, which would undo the scroll.
        listRef.current.prepareForLayoutAnimationRender();
        useFeed.getState().prependItem({ id: post.id });
        listRef.current.scrollToOffset({ offset: 0, animated: false });
      }),
    [],
  );

  const writeButton = (
    <Button
      compact
      icon="create-outline"
      label={t('board.write')}
      onLayout={keepBannerClear}
      onPress={write}
    />
  );
  return (
    <Screen
      width="narrow"
      header={<TabHeader title={t('common.tabs.board')} actions={writeButton} />}
    >
      <PagedList
        ref={listRef}
        testID="feed"
        store={useFeed}
        renderItem={drawPost}
        getItemType={photoCountOf}
        empty={{
          icon: 'newspaper-outline',
          title: t('board.emptyTitle'),
          message: t('board.emptyMessage'),
          action: { label: t('board.writeTitle'), onPress: write },
        }}
      />
    </Screen>
  );
}
