import { formatCode } from '@ingle/domain/codes';

/** Prints `pairingCode` as a QR code and as text. It goes to the terminal, never through a logger. */
export async function printPairingCode(pairingCode) {
    const { default: qrCode } = await import('qrcode');
    console.log(await qrCode.toString(pairingCode, { type: 'terminal', small: true }));
    console.log(`Pairing code: ${formatCode(pairingCode)}`);
}
