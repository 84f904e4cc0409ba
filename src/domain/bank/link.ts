// One pattern of our own, because React Native's URL and Node's disagree on what is valid.
const WEB_LINK = /^https?:\/\/([^\s/?#@\\]+)(?:[/?#]\S*)?$/i;

export function isWebLink(address: string): boolean {
  return WEB_LINK.test(address);
}

export function isSecureLink(address: string): boolean {
  return /^https:/i.test(address);
}

export function siteName(address: string): string {
  return address.replace(WEB_LINK, '$1').replace(/^www\./i, '');
}
