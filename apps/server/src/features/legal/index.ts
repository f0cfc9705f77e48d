import { Router } from 'express';
import type { Feature } from '../../http/feature';
import type { Services } from '../../services/services';

export function createLegalFeature(_services: Services): Feature {
  return { router: Router() };
}
