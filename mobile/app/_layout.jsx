import '../global.css';
import { Stack } from 'expo-router';
import { useEffect } from 'react';
import { AppFrame } from '../components/AppFrame';
import { useStackOptions } from '../components/navigation/useStackOptions';
import { wipeDeletedAccounts } from '../features/deletion/deletedAccounts';
import { stopPushesAfterSignOut } from '../features/push/deviceRegistration';
import { ResumeScreen } from '../features/session/ResumeScreen';
import { RoomLinkWatcher } from '../features/session/RoomLinkWatcher';
import { useResume } from '../features/session/useResume';
import { useSession } from '../features/session/useSession';
import { startCrashReports } from '../services/crashReports';

export { CrashScreen as ErrorBoundary } from '../features/crashes/CrashScreen';

startCrashReports();

export default function RootLayout() {
  const { isDone, ...resuming } = useResume();

  useEffect(() => {
    stopPushesAfterSignOut();
  }, []);

  useEffect(() => {
    if (isDone) wipeDeletedAccounts();
  }, [isDone]);

  return (
    <AppFrame>
      {isDone ? <GuardedRoutes /> : <ResumeScreen {...resuming} />}
      <RoomLinkWatcher />
    </AppFrame>
  );
}

/** Every screen for signed-in members goes under (member)/, which guards it. */
function GuardedRoutes() {
  const stage = useSession((session) => session.me?.stage);
  return (
    <Stack screenOptions={useStackOptions()}>
      <Stack.Protected guard={!stage}>
        <Stack.Screen name="(auth)" />
      </Stack.Protected>
      <Stack.Protected guard={stage === 'age_gate'}>
        <Stack.Screen name="age-gate" />
      </Stack.Protected>
      <Stack.Protected guard={stage === 'profile_setup'}>
        <Stack.Screen name="profile-setup" />
      </Stack.Protected>
      <Stack.Protected guard={stage === 'ready'}>
        <Stack.Screen name="(member)" />
      </Stack.Protected>
    </Stack>
  );
}
