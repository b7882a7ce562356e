import { IngleError, parseInput } from '@ingle/domain/errors';
import * as z from 'zod';
import { MAX_MESSAGE_BYTES } from './limits.js';

const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

const identifierSchema = z.string().min(1).max(64);
const closeSchema = z.object({ type: z.literal('close'), errorCode: identifierSchema });

/** `deadlineMs` and `monotonicMs` are on the monotonic clock of the server process that `bootId` identifies. */
export const clientMessageSchema = z.discriminatedUnion('type', [
    z.object({
        type: z.literal('request'),
        msgId: identifierSchema,
        bootId: identifierSchema,
        deadlineMs: z.number(),
        method: identifierSchema,
        params: z.unknown().optional(),
    }),
    z.object({ type: z.literal('hello') }),
    z.object({ type: z.literal('ping') }),
    closeSchema,
]);

export const serverMessageSchema = z.discriminatedUnion('type', [
    z.object({ type: z.literal('event'), event: z.unknown() }),
    z.object({
        type: z.literal('response'),
        msgId: identifierSchema,
        result: z.unknown().optional(),
        error: z.object({ code: identifierSchema, message: z.string(), details: z.unknown().optional() }).optional(),
    }),
    z.object({ type: z.literal('pong'), monotonicMs: z.number() }),
    closeSchema,
]);

/** The payload of the server's handshake frame. */
export const handshakeReplySchema = z.discriminatedUnion('type', [
    z.object({ type: z.literal('accept'), bootId: identifierSchema, monotonicMs: z.number() }),
    closeSchema,
]);

/** Returns `message` as one line of JSON. Throws MESSAGE_TOO_LARGE above MAX_MESSAGE_BYTES. */
export function serializeMessage(message) {
    const line = JSON.stringify(message);
    const canExceedLimit = line.length * MAX_UTF8_BYTES_PER_CODE_UNIT > MAX_MESSAGE_BYTES;
    if (canExceedLimit && new TextEncoder().encode(line).length > MAX_MESSAGE_BYTES) {
        throw new IngleError('MESSAGE_TOO_LARGE', `message of type=${message.type} exceeds ${MAX_MESSAGE_BYTES} bytes`);
    }
    return line;
}

export function parseMessage(schema, line) {
    let message;
    try {
        message = JSON.parse(line);
    } catch {
        // The parser's error quotes the input, which must not reach a log.
        throw new IngleError('INVALID_MESSAGE', `message of ${line.length} characters is not JSON`);
    }
    return parseInput(schema, message, 'INVALID_MESSAGE');
}
