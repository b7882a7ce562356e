import { MAX_REPLY_BYTES } from '@ingle/domain/add-ons/reply';
import { SECOND_MS } from '@ingle/domain/durations';
import { IngleError } from '@ingle/domain/errors';
import { createSignatureHeaders } from './signature.js';

const REPLY_TIMEOUT_MS = 10 * SECOND_MS;
const ERROR_CODES_BY_ERROR_NAME = { TimeoutError: 'ADD_ON_TIMEOUT', SyntaxError: 'ADD_ON_INVALID_REPLY' };

async function readReply(response) {
    if (response.status !== 200) {
        await response.body?.cancel();
        throw new IngleError('ADD_ON_FAILED', `The endpoint answered with status=${response.status}`);
    }
    const chunks = [];
    let byteCount = 0;
    for await (const chunk of response.body) {
        byteCount += chunk.length;
        if (byteCount > MAX_REPLY_BYTES) {
            throw new IngleError('ADD_ON_INVALID_REPLY', `The reply exceeds ${MAX_REPLY_BYTES} bytes`);
        }
        chunks.push(chunk);
    }
    return JSON.parse(Buffer.concat(chunks).toString());
}

/** Posts the signed `body` and returns the reply's JSON. `timeoutMs` covers the whole exchange. A redirect fails. */
export async function postPayload({ url, signingSecret }, body, timeoutMs = REPLY_TIMEOUT_MS) {
    const headers = { 'content-type': 'application/json', ...createSignatureHeaders(signingSecret, body) };
    const signal = AbortSignal.timeout(timeoutMs);
    try {
        return await readReply(await fetch(url, { method: 'POST', headers, body, redirect: 'manual', signal }));
    } catch (error) {
        if (error instanceof IngleError) {
            throw error;
        }
        throw new IngleError(ERROR_CODES_BY_ERROR_NAME[error.name] ?? 'ADD_ON_FAILED', `POST failed: ${error.name}`);
    }
}
