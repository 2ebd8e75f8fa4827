/** Returns the `mailto:` URL of a reply. The local part may hold `?` and `&`, which would otherwise add headers. */
export function buildReplyUrl(address: string, jobTitle: string): string {
  const recipient = address.split('@').map(encodeURIComponent).join('@');
  const subject = `Re: my application for ${jobTitle.replace(/\s+/g, ' ')}`;
  return `mailto:${recipient}?subject=${encodeURIComponent(subject)}`;
}
