import { Stack } from 'expo-router';
import { useStackOptions } from '../../components/navigation/useStackOptions';
import { MessageBanner } from '../../features/chat/MessageBanner';
import { usePurchaseRecovery } from '../../features/points/usePurchaseRecovery';
import { useRefundNotice } from '../../features/points/useRefundNotice';
import { PushWatcher } from '../../features/push/PushWatcher';
import { useSuspensionEnd } from '../../features/session/useSuspensionEnd';

export const unstable_settings = { anchor: '(tabs)' };

export default function MemberLayout() {
  usePurchaseRecovery();
  useRefundNotice();
  useSuspensionEnd();
  return (
    <>
      <Stack screenOptions={useStackOptions()} />
      <MessageBanner />
      <PushWatcher />
    </>
  );
}
