import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { askPushPermission, getPushPermission } from '../../services/push';

// Android calls a permission that was never asked for "denied", so the app keeps its own note.
const ASKED_KEY = 'askedForPush';

/** What `getPushPermission` last gave, or null before that. */
export const usePushPermission = create(() => ({ permission: null }));

export async function checkPermission() {
  usePushPermission.setState({ permission: await getPushPermission() });
}

export async function askPermission() {
  await AsyncStorage.setItem(ASKED_KEY, 'yes').catch(() => {
    // The system still limits how often it asks.
  });
  usePushPermission.setState({ permission: await askPushPermission() });
}

/** Unprompted, the app asks once. After that, only the member's own tap on My does. */
export async function askPermissionOnce() {
  const wasAsked = await AsyncStorage.getItem(ASKED_KEY).catch(() => null);
  if (!wasAsked) await askPermission();
}
