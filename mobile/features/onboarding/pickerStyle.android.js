/** Android opens a dialog, and reports once, as it closes. */
export const PICKER_IS_DIALOG = true;
