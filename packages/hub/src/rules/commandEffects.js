import { getAttributeDefinition } from '@ingle/domain/capabilities';
import { SECOND_MS } from '@ingle/domain/durations';

const MAX_EFFECT_DELAY_MS = 30 * SECOND_MS;

/** A command can change a device's settings and what they drive, but not what its sensors and buttons detect. */
function dependsOnCommands({ capability, attribute }) {
    return (
        capability === 'meter' ||
        attribute === 'operatingState' ||
        getAttributeDefinition(capability, attribute).isWritable
    );
}

/** Someone changed the device by hand if it reports another value than the one that was sent. */
function contradictsAction(change, { resourceId, capability, attribute, value }) {
    const isTarget =
        change.resource.id === resourceId && change.capability === capability && change.attribute === attribute;
    return isTarget && change.value !== value;
}

/**
 * Attributes to a chain the reports that follow its commands without confirming one: a confirmation after the
 * timeout, or a side effect such as a power reading.
 */
export function createCommandEffects(clock) {
    const dispatchesByResourceId = new Map();

    return {
        /** Records that the last rule of `chain` sends its actions now. */
        recordDispatch(chain) {
            const dispatch = {
                chain,
                rule: chain.rules.at(-1),
                expiresAtMs: clock.getMonotonicMs() + MAX_EFFECT_DELAY_MS,
            };
            dispatch.rule.actions.forEach(({ resourceId }) => dispatchesByResourceId.set(resourceId, dispatch));
        },

        /** Returns the chain in which a rule other than `triggeredRule` probably caused `change`, or undefined. */
        findChain(change, triggeredRule) {
            const dispatch = dispatchesByResourceId.get(change.resource.id);
            const isEffect =
                dispatch?.expiresAtMs >= clock.getMonotonicMs() &&
                dispatch.rule.id !== triggeredRule.id &&
                change.cause?.type === 'device' &&
                dependsOnCommands(change) &&
                !dispatch.rule.actions.some((action) => contradictsAction(change, action));
            return isEffect ? dispatch.chain : undefined;
        },
    };
}
