const GMAIL_DOMAINS = ['gmail.com', 'googlemail.com'];

/**
 * One form for all the addresses that reach a mailbox. `email` is as `checkEmail` gives it.
 * Most providers ignore a "+tag", and Gmail also ignores dots.
 */
export function mailboxOf(email) {
  const [address, domain] = email.split('@');
  const name = address.replace(/(?<=.)\+.*/, '');
  if (!GMAIL_DOMAINS.includes(domain)) return `${name}@${domain}`;
  return `${name.replaceAll('.', '')}@gmail.com`;
}
