import { type ErrorBody, explain } from '@roads/core';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import { Refusal } from '../refusal';

const CODES: Record<number, string> = {
  404: 'not_found',
  413: 'too_large',
  415: 'not_json',
  429: 'rate_limited',
};

function refusalFor(error: FastifyError): Refusal | null {
  if (error instanceof Refusal) return error;
  if (hasZodFastifySchemaValidationErrors(error)) {
    const faults = error.validation.slice(0, 3).map(({ instancePath, message }) => {
      const field = instancePath.slice(1).replaceAll('/', '.').slice(0, 120);
      return `${field || error.validationContext}: ${message}`;
    });
    return new Refusal(400, 'bad_request', faults.join('; '));
  }
  const { statusCode = 500, message } = error;
  if (statusCode >= 500) return null;
  return new Refusal(
    statusCode,
    CODES[statusCode] ?? 'bad_request',
    statusCode === 413 ? 'A request may be at most 64 kB.' : message,
  );
}

/** Every error has one shape. What went wrong inside is logged, never served. */
export function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = refusalFor(error);
  if (!refusal)
    request.log.error({ route: request.routeOptions.url, why: explain(error) }, 'a request failed');
  const { statusCode, code, message, extra } =
    refusal ?? new Refusal(500, 'internal', 'The server failed. Try again.');
  const body: ErrorBody = { error: { code, message }, ...extra };
  void reply.code(statusCode).header('cache-control', 'no-store').send(body);
}
