import { createRequiredContext } from './createRequiredContext';
import type { Services } from './services';

export const [ServicesProvider, useServices] = createRequiredContext<Services>('ServicesProvider');
