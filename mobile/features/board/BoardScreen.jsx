import { router } from 'expo-router';
import { useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { TabHeader } from '../../components/Header';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { useOnceShown } from '../../hooks/useOnceShown';
import { appEvents } from '../../services/appEvents';
import { PostCard } from './PostCard';
import { useFeed } from './posts';

const drawPost = ({ item }) => <PostCard post={item} />;
const photoCountOf = (post) => post.photos.length;
const write = () => router.navigate('/write-post');

export function BoardScreen() {
  const { t } = useTranslation();
  const listRef = useRef(null);
  const isAtTop = useRef(true);

  // New posts join at the top, so looking for them further down would move the member's place.
  useOnceShown(
    useCallback(() => {
      const feed = useFeed.getState();
      if (feed.status === 'ready' && isAtTop.current) feed.revalidate();
    }, []),
  );

  useEffect(
    () =>
      appEvents.on('postPublished', ({ post }) => {
        useFeed.getState().prependItem(post);
        listRef.current.scrollToOffset({ offset: 0, animated: false });
      }),
    [],
  );

  const writeButton = (
    <Button compact icon="create-outline" label={t('board.write')} onPress={write} />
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
        onScroll={({ nativeEvent }) => {
          isAtTop.current = nativeEvent.contentOffset.y <= 0;
        }}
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
