import { Router } from 'express';
import type { Feature } from '../../http/feature';
import type { Services } from '../../services/services';

export function createAccountFeature(_services: Services): Feature {
  return { router: Router() };
}
