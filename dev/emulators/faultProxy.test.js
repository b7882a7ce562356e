import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { test } from 'node:test';
import { LOOPBACK_HOST } from '../ports.js';
import { startFaultProxy } from './faultProxy.js';

async function startProxiedServer(testContext, handleRequest = (_request, response) => response.end('served')) {
    const server = createServer(handleRequest);
    await once(server.listen(0, LOOPBACK_HOST), 'listening');
    const proxy = await startFaultProxy(server.address().port);
    testContext.after(() => {
        proxy.stop();
        server.close();
    });
    return { proxy, url: `http://${LOOPBACK_HOST}:${proxy.port}` };
}

test('forwards requests again once the fault is cleared', async (testContext) => {
    const { proxy, url } = await startProxiedServer(testContext);
    proxy.setFault('refuse');
    await assert.rejects(fetch(url));

    proxy.setFault(null);

    assert.equal(await (await fetch(url)).text(), 'served');
});

test('answers 503 while unavailable', async (testContext) => {
    const { proxy, url } = await startProxiedServer(testContext);

    proxy.setFault('unavailable');

    assert.equal((await fetch(url)).status, 503);
});

test('ends an open response stream when a fault starts', async (testContext) => {
    const { proxy, url } = await startProxiedServer(testContext, (_request, response) => response.write('chunk'));
    const response = await fetch(url);

    proxy.setFault('refuse');

    await assert.rejects(response.text());
});
