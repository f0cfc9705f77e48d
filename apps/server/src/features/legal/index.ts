import { Router } from 'express';
import type { Feature } from '../../http/feature';
import { selectLocale } from '../../http/selectLocale';
import { DOCUMENT_NAMES, renderLegalPage } from './legalPage';

export function createLegalFeature(): Feature {
  const router = Router();
  for (const name of DOCUMENT_NAMES) {
    router.get(`/${name}`, async (request, response) => {
      response.type('html').send(await renderLegalPage(name, selectLocale(request)));
    });
  }
  return { router };
}
