/** A phone app has no page: its screen reader goes by the text and the system's language. */
export function setPageLanguage() {}
