import { useTranslation } from 'react-i18next';
import { FIRST_MESSAGE_COST } from '../../../../contract/limits';
import { Button } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { openConversation } from '../../chat/openConversation';

/** Says what a message costs only once the server has said whether the pair has a room. */
export function MessageAction({ profile }) {
  const { t } = useTranslation();
  const cost = profile.roomId
    ? t('profiles.alreadyChatting')
    : t('profiles.firstMessageCost', { points: FIRST_MESSAGE_COST });
  return (
    <>
      {profile.roomId !== undefined ? (
        <Text capped variant="secondary" className="text-center">
          {cost}
        </Text>
      ) : null}
      <Button
        icon="chatbubble"
        label={t('profiles.message')}
        onPress={() => openConversation({ recipient: profile })}
      />
    </>
  );
}
