const LINE_BREAK = /[\n\u2028\u2029]/;

/**
 * Keeps every word of a member's text within `most` lines of their own making, so that line breaks
 * cannot push what follows out of reach. Blank lines in a row count as one.
 */
export function limitLines(text, most) {
  const all = text.split(LINE_BREAK);
  const lines = all.filter((line, index) => line.trim() || all[index - 1]?.trim());
  const rest = lines.splice(most - 1).filter((line) => line.trim());
  return [...lines, rest.join(' ')].join('\n').trim();
}
