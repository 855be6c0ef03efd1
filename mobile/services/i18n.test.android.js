import AsyncStorage from '@react-native-async-storage/async-storage';
import { chooseLanguage, i18n, restoreLanguage } from './i18n';

test('a stored language is restored', async () => {
  await AsyncStorage.setItem('language', 'ko');
  await restoreLanguage();
  expect(i18n.language).toBe('ko');
});

test('a language can be chosen while storage is full', async () => {
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('The disk is full'));
  await chooseLanguage('ko');
  expect(i18n.language).toBe('ko');
});
