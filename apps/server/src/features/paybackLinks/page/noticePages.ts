import type { CalendarDate, Profile } from '@iou/core';
import { html } from 'hono/html';
import type { FormValues } from './formValues';
import { renderIcon, type IconName } from './icons';
import type { Page } from './layout';
import { describeOwner, renderMessage, type Html } from './markup';
import { buildPageUrl, formatDate, type PageContext } from './pageContext';
import { renderForm } from './responseForms';

interface Notice {
  icon: IconName;
  tone: 'success' | 'neutral' | 'warning';
  title: string;
  body: Html | string;
}

function renderNoticePage(context: PageContext, notice: Notice, footer: (Html | null)[]): Page {
  const content = html`<div class="card hero">
      <div class="badge ${notice.tone}">${renderIcon(notice.icon)}</div>
      <h1>${notice.title}</h1>
      <p>${notice.body}</p>
    </div>
    ${footer}`;
  return { context, title: notice.title, content };
}

function renderRequestPageLink(context: PageContext, label: string): Html {
  return html`<a class="button" href="${buildPageUrl(context, '')}">${label}</a>`;
}

/** `requestedDate` is `null` unless the visitor asked for more time. */
export function renderThanksPage(
  context: PageContext,
  owner: Profile,
  requestedDate: CalendarDate | null,
): Page {
  const { messages } = context;
  const { name, ownerMessages } = describeOwner(owner, messages);
  const dateNote =
    requestedDate && renderMessage(messages.newDate, { date: formatDate(requestedDate, context) });
  const body = html`${renderMessage(ownerMessages.deliveryNote, { name })} ${dateNote}`;
  const page = renderNoticePage(
    context,
    { icon: 'check', tone: 'success', title: messages.thanks, body },
    [renderRequestPageLink(context, messages.back)],
  );
  const query = requestedDate ? { date: requestedDate } : undefined;
  return { ...page, location: { path: '/thanks', query } };
}

function renderUnsentMessage({ messages }: PageContext, values: FormValues | null): Html | null {
  if (!values?.message) return null;
  return html`<section class="card">
    <h2>${messages.unsentMessage}</h2>
    <p class="verbatim" dir="auto">${values.message}</p>
  </section>`;
}

function renderRetryControl(context: PageContext, values: FormValues | null): Html {
  const { retry } = context.messages;
  if (!values) return renderRequestPageLink(context, retry);
  const fields = html`<input type="hidden" name="date" value="${values.date}" />
    <input type="hidden" name="message" value="${values.message}" />
    <button class="button primary">${retry}</button>`;
  return renderForm(context, values.action, fields);
}

/** Every error page shows the message that was not delivered, so that the visitor can copy it. */
export function renderErrorPage(
  context: PageContext,
  status: number,
  values: FormValues | null,
): Page {
  const { closed, dailyLimit, failure, back } = context.messages;
  const unsentMessage = renderUnsentMessage(context, values);
  switch (status) {
    case 404:
      return renderNoticePage(context, { icon: 'lock', tone: 'neutral', ...closed }, [
        unsentMessage,
      ]);
    case 429:
      return renderNoticePage(context, { icon: 'clock', tone: 'warning', ...dailyLimit }, [
        unsentMessage,
        renderRequestPageLink(context, back),
      ]);
    default:
      return renderNoticePage(context, { icon: 'alert', tone: 'warning', ...failure }, [
        unsentMessage,
        renderRetryControl(context, values),
      ]);
  }
}
