import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { create } from 'zustand';
import { appEvents } from './appEvents';
import { serverAddress } from './serverAddress';

const FIRST_PROBE_MS = 1000;
const LONGEST_PROBE_GAP_MS = 10_000;
const PROBE_TIMEOUT_MS = 5000;

export const useConnectivity = create(() => ({ hasNetwork: true, serverReachable: true }));

const isOffline = ({ hasNetwork, serverReachable }) => !hasNetwork || !serverReachable;

export function useIsOffline() {
  return useConnectivity(isOffline);
}

/** The API client and the socket say here what they have just seen. */
export function reportServerReachable(serverReachable) {
  if (useConnectivity.getState().serverReachable === serverReachable) return;
  useConnectivity.setState({ serverReachable });
}

let probeTimer = null;

function scheduleProbe(delayMs) {
  clearTimeout(probeTimer);
  const { hasNetwork, serverReachable } = useConnectivity.getState();
  if (!hasNetwork || serverReachable) return;
  probeTimer = setTimeout(async () => {
    if (await serverAnswers()) reportServerReachable(true);
    else scheduleProbe(Math.min(Math.max(delayMs * 2, FIRST_PROBE_MS), LONGEST_PROBE_GAP_MS));
  }, delayMs);
}

async function serverAnswers() {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), PROBE_TIMEOUT_MS);
  try {
    const response = await fetch(`${serverAddress()}/health`, { signal: controller.signal });
    // A Wi-Fi login page answers 200 to anything.
    return (await response.json()).status === 'ok';
  } catch {
    return false;
  } finally {
    clearTimeout(timer);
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

addNetworkStateListener(followNetwork);
getNetworkStateAsync().then(followNetwork, () => {
  // Unknown counts as connected; the first request finds out.
});
