/** iOS draws its date wheels in place, and reports every turn. */
export const PICKER_IS_DIALOG = false;
