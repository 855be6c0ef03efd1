/** Screen readers take their voice from this, and browsers their fonts. */
export function setPageLanguage(language) {
  document.documentElement.lang = language;
}
