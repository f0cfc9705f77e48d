import { buildLinkResponseSchema, calendarDateSchema } from '@iou/core';
import express, { Router, type ErrorRequestHandler, type Request } from 'express';
import * as v from 'valibot';
import { toHttpError } from '../../http/handleErrors';
import { parseInput, readJsonBody } from '../../http/parseInput';
import type { Services } from '../../services/services';
import { buildClosedLinkError, loadOpenLink, type OpenLink } from './openLinks';
import { serveFonts } from './page/fonts';
import { readFormValues } from './page/formValues';
import { sendPage } from './page/layout';
import { renderErrorPage, renderThanksPage } from './page/noticePages';
import { buildPageUrl, getPageContext, type PageContext } from './page/pageContext';
import { renderRequestPage } from './page/requestPage';
import { saveLinkResponse } from './saveLinkResponse';

const readFormBody = express.urlencoded({ limit: '32kb' });

const thanksQuerySchema = v.object({
  date: v.fallback(v.nullable(calendarDateSchema), null),
});

/** Browsers get pages. A `POST` that is not a form submission gets JSON. */
function expectsPage(request: Request): boolean {
  return request.method !== 'POST' || Boolean(request.is('urlencoded'));
}

/** The routes that the counterparty uses. The token is their only credential. */
export function createPublicRouter(services: Services): Router {
  const router = Router();
  const getContext = (request: Request): PageContext =>
    getPageContext(request, services.settings.publicBaseUrl);
  const loadLink = (token: string): Promise<OpenLink> =>
    loadOpenLink(services.database.kysely, token, services.clock.getTime());

  router.use('/fonts/payback', serveFonts);

  router.get('/p/:token', async (request, response) => {
    const openLink = await loadLink(request.params.token);
    await sendPage(response, renderRequestPage(getContext(request), openLink));
  });

  router.post('/p/:token/respond', readFormBody, readJsonBody, async (request, response) => {
    const openLink = await loadLink(request.params.token);
    const schema = buildLinkResponseSchema(openLink.dateRange);
    if (!expectsPage(request)) {
      await saveLinkResponse(services, openLink, parseInput(schema, request.body));
      response.json({ isAccepted: true });
      return;
    }

    const context = getContext(request);
    const { success, output } = v.safeParse(schema, request.body);
    if (!success) {
      const page = renderRequestPage(context, openLink, readFormValues(request));
      await sendPage(response.status(400), page);
      return;
    }
    await saveLinkResponse(services, openLink, output);
    const query = output.action === 'more_time' ? { date: output.date } : undefined;
    response.redirect(303, buildPageUrl(context, '/thanks', query));
  });

  // A browser that restores the tab of a rejected form requests this URL with GET.
  router.get('/p/:token/respond', (request, response) => {
    response.redirect(303, buildPageUrl(getContext(request), ''));
  });

  router.get('/p/:token/thanks', async (request, response) => {
    const { owner } = await loadLink(request.params.token);
    const { date } = v.parse(thanksQuerySchema, { date: request.query.date });
    await sendPage(response, renderThanksPage(getContext(request), owner, date));
  });

  router.use('/p', () => {
    throw buildClosedLinkError();
  });

  const sendErrorPage: ErrorRequestHandler = async (error: unknown, request, response, next) => {
    if (!expectsPage(request)) {
      next(error);
      return;
    }
    // Express throws a URIError for a token with malformed percent-encoding.
    const { status, headers } =
      error instanceof URIError ? buildClosedLinkError() : toHttpError(error, services.logger);
    const page = renderErrorPage(getContext(request), status, readFormValues(request));
    await sendPage(response.status(status).set(headers), page);
  };
  router.use('/p', sendErrorPage);

  return router;
}
