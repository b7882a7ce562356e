import { formatCode } from '@ingle/domain/codes';

export function createInviteLink(code) {
    return `ingle://join?code=${code}`;
}

export function createInviteMessage(code, networkName) {
    return `Join ${networkName} on Ingle with the invite code ${formatCode(code)}, or open ${createInviteLink(code)}`;
}

/** Returns the code inside an invite link or a whole invite message. Any other text is returned as it is. */
export function extractInviteCode(text) {
    return text.match(/join\?code=(\w+)/i)?.[1] ?? text;
}
