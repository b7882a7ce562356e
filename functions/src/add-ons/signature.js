import { createHmac, timingSafeEqual } from 'node:crypto';
import { MINUTE_MS, SECOND_MS } from '@ingle/domain/durations';

const MAX_TIMESTAMP_SKEW_MS = 5 * MINUTE_MS;

function computeSignature(signingSecret, timestamp, body) {
    return createHmac('sha256', signingSecret).update(`${timestamp}.`).update(body).digest();
}

export function createSignatureHeaders(signingSecret, body, nowMs = Date.now()) {
    const timestamp = String(Math.floor(nowMs / SECOND_MS));
    return {
        'ingle-timestamp': timestamp,
        'ingle-signature': computeSignature(signingSecret, timestamp, body).toString('hex'),
    };
}

export function hasValidSignature(signingSecret, body, headers) {
    const { 'ingle-timestamp': timestamp, 'ingle-signature': signatureHex = '' } = headers;
    const signature = Buffer.from(signatureHex, 'hex');
    const expectedSignature = computeSignature(signingSecret, timestamp, body);
    return (
        Math.abs(Date.now() - Number(timestamp) * SECOND_MS) <= MAX_TIMESTAMP_SKEW_MS &&
        signature.length === expectedSignature.length &&
        timingSafeEqual(signature, expectedSignature)
    );
}
