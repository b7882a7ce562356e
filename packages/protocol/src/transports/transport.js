/**
 * Returns `transport`, the ordered frame pipe that clients and servers use, with the two functions through which
 * its implementation reports a received frame and a failure. A closed transport sends and reports nothing.
 * `peerId` is the address or account to which a server applies its connection limits.
 */
export function createTransport({ isRemote, peerId, writeFrame, releaseResources }) {
    let listener;
    let isClosed = false;

    function closeTransport() {
        if (!isClosed) {
            isClosed = true;
            releaseResources();
        }
    }

    const transport = {
        isRemote,
        peerId,
        close: closeTransport,
        /** Replaces the listener, `{ onFrame(frame), onClose(error) }`. `close()` does not call `onClose`. */
        setListener(nextListener) {
            listener = nextListener;
        },
        sendFrame(frame) {
            if (!isClosed) {
                writeFrame(frame);
            }
        },
    };

    function reportFrame(frame) {
        if (!isClosed) {
            listener?.onFrame(frame);
        }
    }

    function reportFailure(error) {
        if (!isClosed) {
            closeTransport();
            listener?.onClose(error);
        }
    }

    return { transport, reportFrame, reportFailure };
}
