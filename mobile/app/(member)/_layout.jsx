import { Stack } from 'expo-router';
import { useStackOptions } from '../../components/navigation/useStackOptions';

export const unstable_settings = { anchor: '(tabs)' };

export default function MemberLayout() {
  return <Stack screenOptions={useStackOptions()} />;
}
