/** A page cannot open the browser's settings, so screens leave the link out. */
export const openSystemSettings = null;
