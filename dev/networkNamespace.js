import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { execa } from 'execa';

/** The namespace's only interface beside the loopback one. It carries multicast and leads nowhere. */
export const NAMESPACE_INTERFACE = { name: 'ingle0', address: '192.0.2.1' };

const UNSHARE_ARGUMENTS = ['--user', '--map-root-user', '--net'];
const SETUP_SCRIPT = `
    ip link set lo up
    ip link add ingle0 type veth peer name ingle1
    for name in ingle0 ingle1; do ip link set $name addrgenmode none; ip link set $name up; done
    ip address add ${NAMESPACE_INTERFACE.address}/24 dev ingle0
    ip address add fe80::1/64 dev ingle0 nodad
    ip route add default dev ingle0
    until ip link show ingle0 | grep -q 'state UP'; do :; done
    exec "$@"`;

function isInsideNamespace() {
    return (
        process.platform === 'linux' && readFileSync('/proc/self/net/dev', 'utf8').includes(NAMESPACE_INTERFACE.name)
    );
}

function runInNamespace(command, options) {
    const setup = ['sh', '-ec', SETUP_SCRIPT, 'sh'];
    return execa('unshare', [...UNSHARE_ARGUMENTS, ...setup, ...command], { reject: false, all: true, ...options });
}

/**
 * For tests that multicast. Defines one test that runs the file `testPath` again in a new network namespace, and only
 * there calls `defineTests()`. That test is skipped, with the reason, where a namespace cannot be created.
 */
export function testInNetworkNamespace(testPath, defineTests) {
    if (isInsideNamespace()) {
        defineTests();
        return;
    }
    test(`${path.basename(testPath)} passes in a network namespace`, async (context) => {
        const probe = await runInNamespace(['true']);
        if (probe.failed) {
            context.skip(`cannot create a network namespace with unshare and ip: ${probe.all || probe.code}`);
            return;
        }
        // With NODE_TEST_CONTEXT inherited, the child would report in the runner's binary format.
        const options = { env: { NODE_TEST_CONTEXT: undefined }, cancelSignal: context.signal };
        const run = await runInNamespace([process.execPath, '--test-reporter=spec', testPath], options);
        assert.equal(run.exitCode, 0, run.all);
        context.diagnostic(run.all);
    });
}
