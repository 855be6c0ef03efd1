import { useWindowDimensions } from 'react-native';
import { CONTENT_WIDTH, SIDEBAR_WIDTH } from '../../../constants/layout';
import { useIsWide } from '../../../hooks/useIsWide';

const FEWEST_COLUMNS = 2;
const NARROWEST_WIDE_COLUMN = 180;

export function useGridColumns() {
  const windowWidth = useWindowDimensions().width;
  const sidebarWidth = useIsWide() ? SIDEBAR_WIDTH : 0;
  const gridWidth = Math.min(windowWidth - sidebarWidth, CONTENT_WIDTH.wide);
  return Math.max(FEWEST_COLUMNS, Math.floor(gridWidth / NARROWEST_WIDE_COLUMN));
}
