import type { Clock } from '../services/device';

export const systemClock: Clock = { getTime: () => Date.now() };
