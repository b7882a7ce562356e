import { CommandClasses, generateECDHKeyPair, SecurityClass } from '@zwave-js/core';
import { createMockZWaveRequestFrame } from '@zwave-js/testing';
import { Security2CC } from 'zwave-js';
import { repeatKeyExchange } from './mockBehaviors.js';

/**
 * A Z-Wave device for the mock controller. It has a `mockNode` once it has joined.
 * `commandClasses` holds the mock's options by command class name.
 */
export async function createMockDevice({ commandClasses, securityClass, behaviors = [], capabilities }) {
    const isSecure = securityClass !== undefined;
    const keyPair = await generateECDHKeyPair();
    const securedClasses = Object.entries({ Version: {}, 'Manufacturer Specific': {}, ...commandClasses });

    const recordOrRefuseSet = {
        handleCC(controller, mockNode, request) {
            if (request.constructor.name.endsWith('Set')) {
                device.receivedSets.push(request);
                return device.isRefusing ? { action: 'fail' } : undefined;
            }
        },
    };
    const ignoreWhileUnreachable = {
        handleCC: (controller, mockNode) => (mockNode.autoAckControllerFrames ? undefined : { action: 'stop' }),
    };

    const device = {
        // MockNode's own `s2Pin` reads the wrong two bytes of the public key.
        pin: String(Buffer.from(keyPair.publicKey).readUInt16BE()).padStart(5, '0'),
        mockNode: null,
        isRefusing: false,
        receivedSets: [],
        capabilities: {
            txDelay: 0,
            ...capabilities,
            ...(isSecure && { securityClasses: new Set([securityClass]) }),
            commandClasses: [
                ...(isSecure ? [CommandClasses['Security 2']] : []),
                ...securedClasses.map(([name, options]) => ({
                    ccId: CommandClasses[name],
                    secure: isSecure,
                    ...options,
                })),
            ],
        },

        attachMockNode(mockNode) {
            device.mockNode = mockNode;
            mockNode.ecdhKeyPair = keyPair;
            mockNode.defineBehavior(
                ignoreWhileUnreachable,
                recordOrRefuseSet,
                repeatKeyExchange(securityClass, device.sendReport),
                ...behaviors,
            );
            // The mock assumes that it holds every key; a real node gets only that of its class.
            if (securityClass === SecurityClass.S2_Authenticated) {
                mockNode.encodingContext.setSecurityClass(
                    mockNode.controller.ownNodeId,
                    SecurityClass.S2_AccessControl,
                    false,
                );
            }
        },

        setReachable(isReachable) {
            device.mockNode.autoAckControllerFrames = isReachable;
        },

        sendReport(ReportType, fields) {
            const { mockNode } = device;
            const report = new ReportType({ nodeId: mockNode.controller.ownNodeId, ...fields });
            const payload = isSecure ? Security2CC.encapsulate(report, mockNode.id, mockNode.securityManagers) : report;
            return mockNode.sendToController(createMockZWaveRequestFrame(payload, { ackRequested: false }));
        },
    };
    return device;
}
