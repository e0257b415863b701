type SupportContext = { address: string; appVersion: string; platform: string; isPremium: boolean };

/** A `mailto:` link that holds the app version and the priority flag, and no study data. */
export function createSupportUrl({
  address,
  appVersion,
  platform,
  isPremium,
}: SupportContext): string {
  const subject = `${isPremium ? '[Priority] ' : ''}Switchback support`;
  const body = `\r\n\r\nSwitchback ${appVersion} on ${platform}`;
  return `mailto:${address}?subject=${encodeURIComponent(subject)}&body=${encodeURIComponent(body)}`;
}
