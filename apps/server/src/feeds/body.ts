import { hash } from 'node:crypto';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

export type Encoding = 'br' | 'gzip' | 'identity';

const COMPRESSORS: Record<Encoding, (plain: Buffer) => Promise<Buffer>> = {
  // Brotli's top quality takes seconds for a large feed, and the first reader would wait for it.
  br: (plain) => promisify(brotliCompress)(plain, { params: { [constants.BROTLI_PARAM_QUALITY]: 6 } }),
  gzip: (plain) => promisify(gzip)(plain),
  identity: (plain) => Promise.resolve(plain),
};

/** One answer, written and compressed when first asked for, and then served from memory. */
export class Body {
  readonly etag: string;
  private readonly encoded: Partial<Record<Encoding, Buffer | Promise<Buffer>>> = {};

  /** `identity` must differ whenever the text would. */
  constructor(
    identity: string,
    private readonly write: () => string,
  ) {
    this.etag = `W/"${hash('sha1', identity, 'base64url')}"`;
  }

  in(encoding: Encoding): Buffer | Promise<Buffer> {
    return (this.encoded[encoding] ??= COMPRESSORS[encoding](Buffer.from(this.write())).then(
      (bytes) => (this.encoded[encoding] = bytes),
    ));
  }
}
