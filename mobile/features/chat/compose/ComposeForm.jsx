import { router, useNavigation } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { FIRST_MESSAGE_COST, TEXT_RULES } from '../../../../contract/limits';
import { checkText } from '../../../../contract/text';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { TextField } from '../../../components/TextField';
import { useIsOffline } from '../../../services/connectivity';
import { errorText } from '../../../services/errorText';
import { haptics } from '../../../services/haptics';
import { CreditErrorNotice, useIsCreditDelayed } from '../../points/CreditErrorNotice';
import { offerToComeBack } from '../../session/offerToComeBack';
import { SuspensionNotice } from '../../session/SuspensionNotice';
import { useSession } from '../../session/useSession';
import { mayHaveArrived } from '../engine/firstMessages';
import { CostCard, RecipientCard } from './ComposeCards';

const RULE = TEXT_RULES.firstMessage;

const openShop = () => router.push('/shop');

/** What stands in the way of sending, if anything. */
function obstacleFor({ me, isOffline, draft }) {
  if (me.state === 'suspended') return 'suspended';
  if (me.hidden) return 'hidden';
  // An unconfirmed send may be what took the points, and trying it again costs none.
  if (draft.unconfirmed || draft.sending) return null;
  if (me.pointBalance < FIRST_MESSAGE_COST) return 'points';
  return isOffline ? 'offline' : null;
}

export function ComposeForm({ header, draft, recipient, post, isChecking, edit, send }) {
  const { t } = useTranslation();
  const { me, refreshMe } = useSession();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  if (!me) return null;
  const obstacle = obstacleFor({ me, isOffline, draft });
  const refusedText = draft.error?.match && errorText(draft.error);

  async function submit() {
    if (!(await offerToComeBack())) return;
    const error = await send();
    if (!error) return haptics.success();
    // A refusal may mean that the balance or the account's state is not what it was.
    refreshMe();
    if (!navigation.isFocused()) return;
    haptics.error();
    // The reason is shown under the field, where the keyboard may be.
    Keyboard.dismiss();
  }

  const footer = (
    <Button
      icon="send"
      label={t('chat.compose.send', { cost: FIRST_MESSAGE_COST })}
      busy={draft.sending}
      disabled={Boolean(obstacle || isChecking || checkText(draft.text, RULE).problem)}
      onPress={submit}
    />
  );

  return (
    <Screen
      scroll
      width="narrow"
      header={header}
      footer={footer}
      showsOffline={obstacle !== 'offline'}
    >
      {obstacle ? <Obstacle obstacle={obstacle} me={me} /> : null}
      {recipient.activity === 'earlier' ? (
        <Notice
          tone="warning"
          icon="moon"
          title={t('chat.compose.awayTitle')}
          message={t('chat.compose.awayMessage')}
        />
      ) : null}
      <RecipientCard recipient={recipient} post={post}>
        <TextField
          multiline
          label={t('chat.compose.field')}
          placeholder={t('chat.compose.placeholder')}
          rule={RULE}
          value={draft.text}
          error={refusedText}
          onChangeText={edit}
        />
        {obstacle ? null : <SendProblem draft={draft} />}
      </RecipientCard>
      <CostCard balance={me.pointBalance} />
    </Screen>
  );
}

function Obstacle({ obstacle, me }) {
  const { t } = useTranslation();
  const isCreditDelayed = useIsCreditDelayed();
  if (obstacle === 'offline') {
    return <Notice tone="warning" icon="cloud-offline" message={t('chat.compose.offline')} />;
  }
  if (obstacle === 'hidden') return <Notice tone="warning" message={t('chat.compose.hidden')} />;
  if (obstacle === 'suspended') return <SuspensionNotice message={t('chat.compose.suspended')} />;
  if (isCreditDelayed) return <CreditErrorNotice />;
  return (
    <Notice
      tone="warning"
      title={t('common.errors.not_enough_points')}
      message={t('chat.compose.short', { missing: FIRST_MESSAGE_COST - me.pointBalance })}
      action={{ icon: 'storefront-outline', label: t('chat.compose.shop'), onPress: openShop }}
    />
  );
}

function SendProblem({ draft: { error, unconfirmed, sending } }) {
  const { t } = useTranslation();
  if (sending) return null;
  // Being short of points is told by the balance, which may have been topped up since.
  const isRefused = error && error.code !== 'not_enough_points' && !mayHaveArrived(error);
  return (
    <>
      {isRefused ? <Refusal error={error} isFree={!unconfirmed} /> : null}
      {unconfirmed ? (
        <Notice
          tone="warning"
          title={t('chat.compose.unconfirmedTitle')}
          message={t('chat.compose.unconfirmedMessage')}
        />
      ) : null}
    </>
  );
}

function Refusal({ error, isFree }) {
  const { t } = useTranslation();
  const message = isFree ? t('chat.compose.notCharged') : null;
  // The field itself names a part of the text to change.
  if (error.match) return message && <Text variant="secondary">{message}</Text>;
  const title = error.reason === 'paused' ? t('chat.compose.paused') : errorText(error);
  return <Notice tone="danger" title={title} message={message} />;
}
