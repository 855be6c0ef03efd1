import { Stack } from 'expo-router';
import { useStackOptions } from '../../components/navigation/useStackOptions';

export const unstable_settings = { anchor: 'welcome' };

export default function AuthLayout() {
  return <Stack screenOptions={useStackOptions()} />;
}
