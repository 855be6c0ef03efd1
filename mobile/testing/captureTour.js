// A tour of every route and overlay. Both lists are read from the source, so a new one that the
// tour cannot open fails it.
import { act, screen, waitFor } from '@testing-library/react-native';
import { showActionMenu } from '../components/overlays/ActionMenu';
import { confirm } from '../components/overlays/Dialog';
import { closeAllOverlays, showOverlay } from '../components/overlays/OverlayHost';
import { CaptureGuard } from '../components/capture/CaptureGuard';
import { showPhotoViewer } from '../components/photos/PhotoViewer';
import { HelpDialog } from '../features/about/HelpRow';
import { blockMember } from '../features/blocks/blockMember';
import { RecoveredPhotosDialog } from '../features/chat/recoveredPhotos';
import { DeleteAccountSheet } from '../features/deletion/DeleteAccountSheet';
import { RegionSheet } from '../features/profiles/browse/RegionSheet';
import { report } from '../features/reports/report';
import { navigate, signIn, startServer, waitForPath } from './app';
import { phoneWindow } from './doubles/screenCapture';
import { ROUTES, urlOf } from './routes';
import { appSources } from './sources';

const routesUnder = (folder) =>
  ROUTES.filter(({ file }) => file.startsWith(folder)).map(({ path }) => path);

function overlayNames() {
  const calls = appSources().flatMap(({ text }) => [
    ...text.matchAll(/(?<!function )showOverlay\(\s*(\w+)/g),
  ]);
  return [...new Set(calls.map(([, name]) => name))].sort();
}

/** A moderator, who can open every screen, with a chat that holds text and a photo. */
export async function prepareTour() {
  const server = await startServer();
  const member = await server.member({ role: 'moderator', points: 50 });
  const partner = await server.member({ points: 50, nickname: 'Bora' });
  const roomId = await partner.openRoom(member, { text: 'Only for you' });
  const photo = await partner.upload('chat');
  await (await partner.connect()).say(roomId, { kind: 'photo', photoId: photo.id });

  const openerByOverlay = {
    ActionMenu: () => showActionMenu({ actions: [{ label: 'Leave', icon: 'exit' }] }),
    BlockDialog: () => blockMember(partner),
    DeleteAccountSheet: () => showOverlay(DeleteAccountSheet),
    HelpDialog: () => showOverlay(HelpDialog, { version: 'Version 1' }),
    PhotoViewer: () => showPhotoViewer({ photos: [photo], private: true }),
    Question: () => confirm({ title: 'Sure?' }),
    RecoveredPhotosDialog: () =>
      showOverlay(RecoveredPhotosDialog, { photos: [{ uri: 'file:///taken.jpg' }] }),
    RegionSheet: () => showOverlay(RegionSheet, {}),
    ReportSheet: () => report({ member: partner }),
  };
  return { server, member, roomId, openerByOverlay };
}

const isHost = (node) => typeof node.type === 'string';
const isContent = (node) => isHost(node) && /Text|Image/.test(node.type);

/** Every text, field and picture that is mounted, whether or not something covers it. */
export const mountedContent = (root = screen.UNSAFE_root) => root.findAll(isContent);

function expectProtected(place) {
  const content = mountedContent();
  expect({
    place,
    hasContent: content.length > 0,
    outsideGuard: content.length - mountedContent(screen.UNSAFE_getByType(CaptureGuard)).length,
    otherWindows: screen.UNSAFE_root.findAll((node) => isHost(node) && /Modal/.test(node.type))
      .length,
    isSecure: phoneWindow.isSecure,
    wasReleased: phoneWindow.wasReleased,
  }).toEqual({
    place,
    hasContent: true,
    outsideGuard: 0,
    otherWindows: 0,
    isSecure: true,
    wasReleased: false,
  });
}

export async function visitEveryRoute({ server, member }) {
  const unvisited = new Set(routesUnder('app/'));

  async function visit(routes) {
    for (const route of routes) {
      const path = await urlOf(route, { me: member, other: await server.member() });
      await navigate(path);
      await waitForPath(path);
      expectProtected(route);
      unvisited.delete(route);
    }
  }

  await visit(routesUnder('app/(auth)/'));
  const newcomer = await server.signUp();
  await signIn(newcomer);
  await visit(['/age-gate']);
  await newcomer.put('/me/birth-date', { birthDate: '1996-05-17' });
  await signIn(newcomer);
  await visit(['/profile-setup']);
  await signIn(member);
  await visit(routesUnder('app/(member)/'));

  expect([...unvisited]).toEqual([]);
}

export async function openEveryOverlay({ openerByOverlay }) {
  expect(Object.keys(openerByOverlay)).toEqual(overlayNames());
  const openDialogs = () =>
    screen.UNSAFE_root.findAll((node) => isHost(node) && node.props.role === 'dialog');

  for (const [name, open] of Object.entries(openerByOverlay)) {
    await act(async () => {
      open();
    });
    await waitFor(() => expect(openDialogs()).toHaveLength(1));
    expectProtected(name);
    await act(async () => closeAllOverlays());
  }
}
