export const GUTTER = 16;
export const LIST_GAP = 12;

/** From this window width on, the tabs are a sidebar and sheets are centred dialogs. */
export const WIDE_FROM = 768;
export const SIDEBAR_WIDTH = 220;

/** The most that a screen's content takes of a wide window. */
export const CONTENT_WIDTH = { dialog: 380, narrow: 480, regular: 680, wide: 1120 };

/** What a tab's content leaves free at its end, so that the floating tab bar covers none of it. */
export const TAB_BAR_CLEARANCE = 104;

/** How far text grows where its room cannot grow: in headers, chips, tabs and menu rows. */
export const BAR_TEXT_SCALE = 1.4;

export const FADE_MS = 180;
export const FLOATING_SHADOW = { boxShadow: '0 6px 24px rgba(15, 23, 42, 0.14)' };

/** How far beyond its edges a list keeps rows drawn. FlashList's own is twice this on the web. */
export const DRAW_DISTANCE = 250;
