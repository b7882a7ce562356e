import { ECDHProfiles, KEXSchemes, Security2CCKEXSet, Security2CCNonceReport } from 'zwave-js';

const KEY_EXCHANGE_INTERVAL_MS = 500;

/** Answers `RequestType` with a `ReportType` built from `getFields(mockNode, request)`. */
export function answerRequest(RequestType, ReportType, getFields) {
    return {
        handleCC(controller, mockNode, request) {
            if (request instanceof RequestType) {
                return {
                    action: 'sendCC',
                    cc: new ReportType({ nodeId: controller.ownNodeId, ...getFields(mockNode, request) }),
                };
            }
        },
    };
}

/** Runs `applyRequest(request, mockNode)` for each `RequestType`, and reports success. */
export function acceptRequest(RequestType, applyRequest) {
    return {
        handleCC(controller, mockNode, request) {
            if (request instanceof RequestType) {
                applyRequest(request, mockNode);
                return { action: 'ok' };
            }
        },
    };
}

/** A real node repeats its KEX Set echo until the user has entered the PIN. The mock sends it only once. */
export function repeatKeyExchange(securityClass, sendReport) {
    const echo = {
        echo: true,
        selectedKEXScheme: KEXSchemes.KEXScheme1,
        selectedECDHProfile: ECDHProfiles.Curve25519,
        permitCSA: false,
        grantedKeys: [securityClass],
    };
    let interval = null;
    return {
        transformIncomingCC(controller, mockNode, frame) {
            const request = frame.encapsulated ?? frame;
            if (request instanceof Security2CCNonceReport) {
                interval ??= setInterval(() => sendReport(Security2CCKEXSet, echo), KEY_EXCHANGE_INTERVAL_MS).unref();
            } else {
                clearInterval(interval);
            }
            return frame;
        },
    };
}
