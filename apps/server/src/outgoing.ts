import { VERSION } from './version';

/** How we introduce ourselves to an agency's servers. */
export function userAgent(contact: string | undefined): string {
  return `road-conditions/${VERSION}${contact ? ` (${contact})` : ''}`;
}

export function onMirror(mirrorUrl: string, url: string): string {
  const { host, pathname, search } = new URL(url);
  return `${mirrorUrl}/${host}${pathname}${search}`;
}
