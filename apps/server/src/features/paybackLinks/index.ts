import { paybackLinkParamsSchema, updatePaybackLinkRequestSchema } from '@iou/core';
import { Router } from 'express';
import { getSession, requireSession } from '../../accounts/requireSession';
import type { Feature } from '../../http/feature';
import { parseInput, readJsonBody } from '../../http/parseInput';
import type { Services } from '../../services/services';
import { getOrCreateLink, updateActiveLink } from './ownerLinks';
import { createPublicRouter } from './publicRoutes';

const LINK_PATH = '/items/:itemId/payback-link';

export function createPaybackLinksFeature(services: Services): Feature {
  const router = Router();

  router.post(LINK_PATH, requireSession(services), async (request, response) => {
    const { itemId } = parseInput(paybackLinkParamsSchema, request.params);
    response.json(await getOrCreateLink(services, getSession(response).userId, itemId));
  });

  router.patch(LINK_PATH, requireSession(services), readJsonBody, async (request, response) => {
    const { itemId } = parseInput(paybackLinkParamsSchema, request.params);
    const fields = parseInput(updatePaybackLinkRequestSchema, request.body);
    response.json(await updateActiveLink(services, getSession(response).userId, itemId, fields));
  });

  router.use(createPublicRouter(services));
  return { router };
}
