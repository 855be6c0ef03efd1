import { Stack } from 'expo-router';
import { useStackOptions } from '../../components/navigation/useStackOptions';
import { usePurchaseRecovery } from '../../features/points/usePurchaseRecovery';
import { PushWatcher } from '../../features/push/PushWatcher';
import { useSuspensionEnd } from '../../features/session/useSuspensionEnd';

export const unstable_settings = { anchor: '(tabs)' };

export default function MemberLayout() {
  usePurchaseRecovery();
  useSuspensionEnd();
  return (
    <>
      <Stack screenOptions={useStackOptions()} />
      <PushWatcher />
    </>
  );
}
