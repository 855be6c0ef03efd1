import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { appEvents } from './appEvents';
import { onForeground } from './foreground';
import { serverAddress } from './serverAddress';
import { sendJson } from './transport';

const FIRST_PROBE_MS = 1000;
const LONGEST_PROBE_GAP_MS = 10_000;
const PROBE_TIMEOUT_MS = 5000;

/**
 * `hasNetwork` follows the system, whose word is only a hint: Android may report a lost network
 * after its replacement, and never correct that. So the server is probed whatever the system says.
 */
export const useConnectivity = create(() => ({ hasNetwork: true, serverReachable: true }));

const isOffline = ({ hasNetwork, serverReachable }) => !hasNetwork || !serverReachable;

export function useIsOffline() {
  return useConnectivity(isOffline);
}

/** The API client and the socket say here what they have just seen. */
export function reportServerReachable(serverReachable) {
  const state = useConnectivity.getState();
  if (state.serverReachable !== serverReachable) useConnectivity.setState({ serverReachable });
  // The answer may have arrived just before the network went, so a probe decides.
  if (serverReachable && !state.hasNetwork) scheduleProbe(0);
}

let probeTimer = null;

/** Replaces any probe that is waiting or on its way. */
function scheduleProbe(delayMs) {
  clearTimeout(probeTimer);
  probeTimer = null;
  if (!isOffline(useConnectivity.getState()) || AppState.currentState === 'background') return;
  const timer = setTimeout(async () => {
    const hasAnswered = await serverAnswers();
    if (timer !== probeTimer) return;
    if (hasAnswered) useConnectivity.setState({ hasNetwork: true, serverReachable: true });
    else scheduleProbe(Math.min(Math.max(delayMs * 2, FIRST_PROBE_MS), LONGEST_PROBE_GAP_MS));
  }, delayMs);
  probeTimer = timer;
}

async function serverAnswers() {
  try {
    const { text } = await sendJson(`${serverAddress()}/health`, { timeoutMs: PROBE_TIMEOUT_MS });
    // A Wi-Fi login page answers 200 to anything. The server's own error is an answer too: it
    // still carries chats while its photo store is missing.
    const { status, error } = JSON.parse(text);
    return status === 'ok' || Boolean(error?.code);
  } catch {
    return false;
  }
}

useConnectivity.subscribe((state, previous) => {
  const networkReturned = state.hasNetwork && !previous.hasNetwork;
  scheduleProbe(networkReturned ? 0 : FIRST_PROBE_MS);
  if (isOffline(previous) && !isOffline(state)) appEvents.emit('reconnected');
});

// Not isInternetReachable: the server may be on a local network that has no way out.
function followNetwork({ isConnected }) {
  const hasNetwork = isConnected !== false;
  if (useConnectivity.getState().hasNetwork === hasNetwork) return;
  useConnectivity.setState({ hasNetwork });
}

onForeground(() => scheduleProbe(0));
addNetworkStateListener(followNetwork);
getNetworkStateAsync().then(followNetwork, () => {
  // Unknown counts as connected; the first request finds out.
});
