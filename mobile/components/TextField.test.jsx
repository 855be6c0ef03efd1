import { render, screen } from '@testing-library/react-native';
import { TEXT_RULES } from '../../contract/limits';
import { press } from '../testing/app';
import { TextField } from './TextField';

const nicknameField = (value) => (
  <TextField label="Nickname" value={value} rule={TEXT_RULES.nickname} />
);

test('a field counts syllables, and shows an error instead of cutting the text', () => {
  render(nicknameField('한'.repeat(12).normalize('NFD')));
  expect(screen.getByText('12/12')).toBeOnTheScreen();
  expect(screen.queryByRole('alert')).toBeNull();

  screen.rerender(nicknameField('한'.repeat(13)));
  expect(screen.getByRole('alert')).toHaveTextContent('Use at most 12 characters.');
  expect(screen.getByLabelText('Nickname')).toHaveDisplayValue('한'.repeat(13));
  expect(screen.getByLabelText('Nickname')).not.toHaveProp('maxLength');
});

test('text that is still short is not called a fault while it is typed', () => {
  render(nicknameField('한'));
  expect(screen.queryByRole('alert')).toBeNull();
});

test('a password is hidden until it is asked for', async () => {
  render(<TextField password label="Password" value="a secret" />);
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);
  await press('Show password');
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});
