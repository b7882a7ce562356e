export { isLoopbackHost } from '@ingle/device-kit/host/loopback';
