import { MAX_LENGTHS, type RequestableDateRange } from '@iou/core';
import { html, raw } from 'hono/html';
import type { FormValues } from './formValues';
import { renderIcon } from './icons';
import { renderMessage, type Html } from './markup';
import { buildPageUrl, formatDate, type PageContext } from './pageContext';

const INVALID_FIELD_ATTRIBUTES = raw('aria-invalid="true" autofocus');

export function renderForm(context: PageContext, action: string, content: Html): Html {
  return html`<form method="post" action="${buildPageUrl(context, '/respond')}">
    <input type="hidden" name="action" value="${action}" />${content}
  </form>`;
}

/** `<details>` opens and closes without scripts. A shared `name` keeps one of them open. */
function renderDisclosure(summary: Html, isOpen: boolean, form: Html): Html {
  return html`<details name="response" ${isOpen && 'open'}>
    <summary class="button">${summary}</summary>
    ${form}
  </details>`;
}

function renderMoreTimeForm(
  context: PageContext,
  { minDate, maxDate }: RequestableDateRange,
  rejectedValues: FormValues | null,
): Html {
  const { messages } = context;
  const isInvalid = rejectedValues?.action === 'more_time';
  const error = renderMessage(messages.dateError, {
    minDate: formatDate(minDate, context),
    maxDate: formatDate(maxDate, context),
  });
  const fields = html`<label for="date">${messages.dateLabel}</label>
    <input
      id="date"
      name="date"
      type="date"
      min="${minDate}"
      max="${maxDate}"
      value="${rejectedValues?.date}"
      aria-describedby="date-hint"
      required
      ${isInvalid && INVALID_FIELD_ATTRIBUTES}
    />
    <p id="date-hint" class="hint ${isInvalid && 'error'}">
      ${isInvalid ? error : messages.dateHint}
    </p>
    <button class="button primary">${messages.sendDate}</button>`;

  const summary = html`${renderIcon('calendarClock')}${messages.moreTime}`;
  return renderDisclosure(summary, isInvalid, renderForm(context, 'more_time', fields));
}

function renderReplyForm(context: PageContext, rejectedValues: FormValues | null): Html {
  const { messages, languageTag } = context;
  const isInvalid = rejectedValues?.action === 'reply';
  const hint = renderMessage(isInvalid ? messages.replyError : messages.replyHint, {
    maxLength: MAX_LENGTHS.replyMessage.toLocaleString(languageTag),
  });
  const fields = html`<label for="message">${messages.replyLabel}</label>
    <textarea
      id="message"
      name="message"
      rows="4"
      dir="auto"
      maxlength="${MAX_LENGTHS.replyMessage}"
      aria-describedby="message-hint"
      required
      ${isInvalid && INVALID_FIELD_ATTRIBUTES}
    >
${rejectedValues?.message}</textarea>
    <p id="message-hint" class="hint ${isInvalid && 'error'}">${hint}</p>
    <button class="button primary">${messages.sendReply}</button>`;

  const summary = html`${renderIcon('reply')}${messages.reply}`;
  return renderDisclosure(summary, isInvalid, renderForm(context, 'reply', fields));
}

export function renderResponseForms(
  context: PageContext,
  dateRange: RequestableDateRange,
  rejectedValues: FormValues | null,
): Html {
  const { done } = context.messages;
  const doneButton = html`<button class="button primary">${renderIcon('check')}${done}</button>`;
  return html`${[
    renderForm(context, 'done', doneButton),
    renderMoreTimeForm(context, dateRange, rejectedValues),
    renderReplyForm(context, rejectedValues),
  ]}`;
}
