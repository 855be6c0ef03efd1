const DEMO_ADDRESS = 'http://127.0.0.1:4000';

export function serverAddress() {
  return (process.env.EXPO_PUBLIC_SERVER_URL || DEMO_ADDRESS).trim().replace(/\/+$/, '');
}
