import { z } from 'zod';

export const imageUrl = z.url({ protocol: /^https?$/, error: 'must be a web address' });

/** An image's file name without its extensions, which outlasts a change of host. Throws on a bad address. */
export function imageName(url: string): string {
  const file = new URL(url).pathname.split('/').at(-1) ?? '';
  return file.toLowerCase().replace(/(?:\.(?:flv|jpe?g|png))+$/, '');
}
