import { z } from 'zod';

export const imageUrl = z.url({ protocol: /^https?$/, error: 'must be a web address' });

/** An image's file name as written, which outlasts a change of host. Throws on a bad address. */
export function imageFile(url: string): string {
  return new URL(url).pathname.split('/').at(-1) ?? '';
}

/** The same without its letter case and extensions. */
export function imageName(url: string): string {
  return imageFile(url)
    .toLowerCase()
    .replace(/(?:\.(?:flv|jpe?g|png))+$/, '');
}
