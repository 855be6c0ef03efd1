import '../global.css';
import { Stack } from 'expo-router';
import { AppFrame } from '../components/AppFrame';
import { useStackOptions } from '../components/navigation/useStackOptions';
import { useSession } from '../features/session/useSession';

/** Every screen for signed-in members goes under (member)/, which guards it. */
export default function RootLayout() {
  const stage = useSession((session) => session.me?.stage);
  return (
    <AppFrame>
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
    </AppFrame>
  );
}
