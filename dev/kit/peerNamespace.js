import { once } from 'node:events';
import { execa } from 'execa';

/** The other end of NAMESPACE_INTERFACE's veth pair. */
export const PEER_INTERFACE_NAME = 'ingle1';

/** Replaces the IPv4 address of an interface, through `runCommand` or in the current namespace. */
export async function setInterfaceAddress(interfaceName, address, runCommand = execa) {
    await runCommand('ip', ['-4', 'address', 'flush', 'dev', interfaceName]);
    await runCommand('ip', ['address', 'add', `${address}/24`, 'dev', interfaceName]);
}

/**
 * For use inside `testInNetworkNamespace`. Moves PEER_INTERFACE_NAME into a second namespace, and returns a function
 * with execa's interface that runs a command there.
 */
export async function createPeerNamespace(cleanupStack) {
    // The namespace exists until this process reads the end of its input.
    const holder = execa('unshare', ['--net', 'sh', '-c', 'echo ready; exec cat']);
    cleanupStack.add(() => holder.stdin.end());
    await Promise.race([once(holder.stdout, 'data'), holder]);

    const runInPeer = (file, commandArguments, options) =>
        execa('nsenter', [`--target=${holder.pid}`, '--net', file, ...commandArguments], options);
    await execa('ip', ['link', 'set', PEER_INTERFACE_NAME, 'netns', `${holder.pid}`]);
    await runInPeer('ip', ['link', 'set', 'lo', 'up']);
    await runInPeer('ip', ['link', 'set', PEER_INTERFACE_NAME, 'up']);
    return runInPeer;
}
