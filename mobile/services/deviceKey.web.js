const NAME = 'deviceKey';

// Each tab has its own sessionStorage, so two tabs of the demo stay two members.

export async function readDeviceKey() {
  return JSON.parse(sessionStorage.getItem(NAME));
}

export async function writeDeviceKey(value) {
  if (value) sessionStorage.setItem(NAME, JSON.stringify(value));
  else sessionStorage.removeItem(NAME);
}
