import { router, useLocalSearchParams, useNavigation } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card, CardFooter } from '../../components/Card';
import { BackHeader, goBack } from '../../components/Header';
import { showPhotoViewer } from '../../components/photos/PhotoViewer';
import { Screen } from '../../components/Screen';
import { MissingView } from '../../components/StateViews';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { usePost } from '../../hooks/useRecords';
import { limitLines } from '../../services/limitLines';
import { openConversation } from '../chat/openConversation';
import { reportPhotoAction } from '../reports/report';
import { SafetyActions } from '../reports/SafetyActions';
import { useSession } from '../session/useSession';
import { Byline, bylineFacts, OnlyYouMark, PostPhotos } from './PostParts';
import { deletePost } from './posts';

// About what the longest post takes with no line break at all.
const POST_LINES = 40;

export function PostScreen() {
  const { t } = useTranslation();
  const { post, error, reload } = usePost(useLocalSearchParams().id);
  const isOwn = useSession(({ me }) => me?.id === post?.author.id);

  const talk = () => openConversation({ recipient: post.author, post });
  return (
    <Screen
      scroll
      width="narrow"
      header={<BackHeader title={t('board.postTitle')} />}
      footer={
        post && !isOwn ? <Button icon="chatbubble" label={t('board.talk')} onPress={talk} /> : null
      }
    >
      {post ? (
        <WholePost post={post} isOwn={isOwn} />
      ) : (
        <MissingView
          isGone={post === null}
          error={error}
          onRetry={reload}
          icon="newspaper-outline"
          title={t('board.goneTitle')}
          message={t('board.goneMessage')}
        />
      )}
    </Screen>
  );
}

function WholePost({ post, isOwn }) {
  const { t } = useTranslation();
  const { id, author, text, photos } = post;
  const spoken = [author.nickname, ...bylineFacts(t, post), t('chat.viewProfile')];
  const viewPhoto = (index) =>
    showPhotoViewer({ photos, index, action: isOwn ? null : reportPhotoAction(author) });

  return (
    <Card flush>
      <View className="gap-3 p-4">
        {isOwn ? (
          <Byline post={post} />
        ) : (
          <Touchable
            label={spoken.join(', ')}
            onPress={() => router.navigate(`/profile/${author.id}`)}
          >
            <Byline post={post} />
          </Touchable>
        )}
        <OnlyYouMark post={post} />
        {text ? <Text>{limitLines(text, POST_LINES)}</Text> : null}
        <PostPhotos photos={photos} onPressPhoto={viewPhoto} />
      </View>
      {isOwn ? (
        <DeleteAction post={post} />
      ) : (
        <SafetyActions member={author} targetType="post" targetId={id} />
      )}
    </Card>
  );
}

function DeleteAction({ post }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  async function deleteAndLeave() {
    if ((await deletePost(post)) && navigation.isFocused()) goBack();
  }

  return (
    <CardFooter>
      <Button
        compact
        variant="dangerTinted"
        icon="trash-outline"
        label={t('board.delete.action')}
        className="grow"
        onPress={deleteAndLeave}
      />
    </CardFooter>
  );
}
