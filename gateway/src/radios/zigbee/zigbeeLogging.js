import { setLogger as setHerdsmanLogger } from 'zigbee-herdsman';
import { setLogger as setConvertersLogger } from 'zigbee-herdsman-converters';

// A 16-byte key in hexadecimal, with or without separators, or as a list of decimal bytes.
const KEY_PATTERN = /(?:[0-9a-f]{2}[: ]?){15,}[0-9a-f]{2}|(?:\d{1,3}, ?){15,}\d{1,3}/gi;

/** zigbee-herdsman prints the network key in its errors about a configuration mismatch. */
export function redactKeys(text) {
    return text.replace(KEY_PATTERN, '[Redacted]');
}

/** Forwards the libraries' warnings and errors. Their debug output holds whole frames, keypad PINs included. */
export function forwardLibraryLogs(logger) {
    function logWarning(message, namespace) {
        logger.warn({ namespace }, redactKeys(String(typeof message === 'function' ? message() : message)));
    }
    const libraryLogger = { debug() {}, info() {}, warning: logWarning, error: logWarning };
    setHerdsmanLogger(libraryLogger);
    setConvertersLogger(libraryLogger);
}
