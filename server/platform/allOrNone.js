/** A `superRefine` check for settings that only make sense together. It names each missing one. */
export const allOrNone = (names) => (settings, context) => {
  const given = names.find((name) => settings[name]);
  if (!given) return;
  for (const name of names.filter((other) => !settings[other])) {
    context.addIssue({ code: 'custom', path: [name], message: `must be set when ${given} is` });
  }
};
