import { Linking } from 'react-native';
import { serverUrl } from '../../services/api';
import { i18n } from '../../services/i18n';

export const LEGAL_PAGES = [
  { name: 'terms', icon: 'document-text-outline' },
  { name: 'privacy', icon: 'lock-closed-outline' },
  { name: 'child-safety', icon: 'shield-checkmark-outline' },
];

export function openLegalPage(name) {
  return Linking.openURL(serverUrl(`/legal/${name}?lang=${i18n.language}`));
}
