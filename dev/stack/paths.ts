import { join } from 'node:path';

export const rootDirectory = join(__dirname, '../..');
export const backendDirectory = join(rootDirectory, 'backend');
export const mobileDirectory = join(rootDirectory, 'mobile');
