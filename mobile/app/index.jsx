import { Redirect } from 'expo-router';
import { useSession } from '../features/session/useSession';

const HOME_BY_STAGE = {
  age_gate: '/age-gate',
  profile_setup: '/profile-setup',
  ready: '/profiles',
};

export default function Home() {
  const stage = useSession((session) => session.me?.stage);
  return <Redirect href={HOME_BY_STAGE[stage] ?? '/welcome'} />;
}
