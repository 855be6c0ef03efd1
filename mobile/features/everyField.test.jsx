import { act, screen } from '@testing-library/react-native';
import { Dialog } from '../components/overlays/Dialog';
import { showOverlay } from '../components/overlays/OverlayHost';
import { Sheet } from '../components/overlays/Sheet';
import { TextField } from '../components/TextField';
import { openAppAs, startServer } from '../testing/app';
import { openRoute, ROUTES } from '../testing/routes';
import { appSources } from '../testing/sources';

/** Keeps the test honest: on these screens, finding no field is a failure. */
const KNOWN_FORMS = /sign-(in|up)|profile-setup|edit-profile|password|compose|room/;

const fields = () => screen.root.findAll((node) => node.type === 'TextInput');

function avoidsKeyboard(node) {
  return node !== null && (node.props.avoidsKeyboard === true || avoidsKeyboard(node.parent));
}

const coveredFields = () =>
  fields()
    .filter((field) => !avoidsKeyboard(field))
    .map((field) => field.props['aria-label']);

test.each(ROUTES)('the keyboard covers no field on $path', async (route) => {
  await openRoute(route);
  if (KNOWN_FORMS.test(route.path)) expect(fields()).not.toHaveLength(0);
  expect(coveredFields()).toEqual([]);
});

test.each([
  ['sheet', Sheet],
  ['dialog', Dialog],
])('the keyboard covers no field in a %s', async (_, Overlay) => {
  await openAppAs(await (await startServer()).member());
  await act(async () => {
    showOverlay(Overlay, { title: 'Note', children: <TextField label="Text" value="" /> });
  });
  expect(screen.getByLabelText('Text')).toBeOnTheScreen();
  expect(coveredFields()).toEqual([]);
});

test('no field has a native length limit, which would break the last Hangul syllable', () => {
  const limited = appSources().filter(({ text }) => /\bmaxLength\s*[=:,]/.test(text));
  expect(limited.map(({ file }) => file)).toEqual([]);
});
