import { showOverlay } from '../../components/overlays/OverlayHost';
import { i18n } from '../../services/i18n';
import { nameOf } from '../../services/memberName';
import { blockMember } from '../blocks/blockMember';
import { ReportSheet } from './ReportSheet';

/**
 * The one way to report: `member`'s profile, or with `targetType` and `targetId` something of
 * theirs. It then offers to block them, unless `isBlocked`, and gives true if that was done.
 */
export async function report({ member, targetType = 'profile', targetId = member.id, isBlocked }) {
  const wantsBlock = await showOverlay(ReportSheet, {
    targetType,
    targetId,
    name: nameOf(member),
    offersBlock: !isBlocked && !member.deleted,
  });
  return wantsBlock ? blockMember(member) : false;
}

/** The photo viewer's `action`, for photos of `member`'s. */
export function reportPhotoAction(member) {
  return {
    icon: 'flag-outline',
    label: i18n.t('reports.titles.photo'),
    onPress: (photo) => report({ member, targetType: 'photo', targetId: photo.id }),
  };
}
