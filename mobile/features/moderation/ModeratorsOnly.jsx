import { Redirect, Stack } from 'expo-router';
import { useStackOptions } from '../../components/navigation/useStackOptions';
import { useSession } from '../session/useSession';

/** The layout of the console's screens. Anyone else who follows a link here goes home. */
export function ModeratorsOnly() {
  const role = useSession(({ me }) => me?.role);
  const screenOptions = useStackOptions();
  if (role === 'member') return <Redirect href="/" />;
  return <Stack screenOptions={screenOptions} />;
}
