import type { StackPorts } from '../stack/stackConfig';

export const seedEmulators = async (_ports: StackPorts): Promise<void> => {};
