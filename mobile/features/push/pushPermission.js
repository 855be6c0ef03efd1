import { create } from 'zustand';
import { askPushPermission, getPushPermission } from '../../services/push';
import { preference } from '../../services/storage';

// Android calls a permission that was never asked for "denied", so the app keeps its own note.
const askedForPush = preference('askedForPush');

/** What `getPushPermission` last gave, or null before that. */
export const usePushPermission = create(() => ({ permission: null }));

export async function checkPermission() {
  usePushPermission.setState({ permission: await getPushPermission() });
}

export async function askPermission() {
  await askedForPush.write('yes');
  usePushPermission.setState({ permission: await askPushPermission() });
}

/** Unprompted, the app asks once. After that, only the member's own tap on My does. */
export async function askPermissionOnce() {
  if (!(await askedForPush.read())) await askPermission();
}
