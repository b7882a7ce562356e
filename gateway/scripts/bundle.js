import path from 'node:path';
import { bundleGateway } from './bundleGateway.js';

await bundleGateway(path.join(import.meta.dirname, '../dist'));
