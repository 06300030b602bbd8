/** A request that is refused for a reason the caller can act on. `code` is stable. */
export class Refusal extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
    readonly extra: { revision?: number } = {},
  ) {
    super(message);
  }
}
