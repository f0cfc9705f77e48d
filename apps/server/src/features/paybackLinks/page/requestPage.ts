import {
  formatMoney,
  getInitials,
  getPaymentOptions,
  getRemainingMoney,
  type Money,
} from '@iou/core';
import { html } from 'hono/html';
import type { OpenLink } from '../openLinks';
import type { FormValues } from './formValues';
import { renderIcon } from './icons';
import type { Page } from './layout';
import { describeOwner, renderMessage, type Html } from './markup';
import type { PageContext } from './pageContext';
import { renderPaymentOptions } from './paymentSection';
import { renderResponseForms } from './responseForms';

function getAmountSizeClass(formattedAmount: string): string {
  if (formattedAmount.length > 19) return 'very-long-amount';
  return formattedAmount.length > 12 ? 'long-amount' : '';
}

function renderAmount({ languageTag, messages }: PageContext, money: Money): Html {
  const amount = formatMoney(money, languageTag);
  const caption = money.amountMinorUnits === 0 ? messages.fullyPaid : messages.amountCaption;
  return html`<p class="amount ${getAmountSizeClass(amount)}"><bdi>${amount}</bdi></p>
    <p class="caption">${caption}</p>`;
}

/** `rejectedValues` reopens the form that failed validation, with its input and an error. */
export function renderRequestPage(
  context: PageContext,
  { link, item, owner, dateRange }: OpenLink,
  rejectedValues: FormValues | null = null,
): Page {
  const { name, ownerMessages } = describeOwner(owner, context.messages);
  const remainingMoney = getRemainingMoney(item);
  const paymentOptions = link.includesPaymentMethods ? getPaymentOptions(item, owner) : [];

  const content = html`<div class="card hero">
      <div class="badge" aria-hidden="true">${getInitials(name) || renderIcon('clock')}</div>
      <p>${renderMessage(ownerMessages.introduction, { name })}</p>
      <h1 dir="auto">${item.title}</h1>
      ${remainingMoney && renderAmount(context, remainingMoney)}
    </div>
    ${paymentOptions.length > 0 && renderPaymentOptions(context.messages, paymentOptions)}
    ${renderResponseForms(context, dateRange, rejectedValues)}
    <p class="caption">${renderMessage(ownerMessages.privacyNote, { name })}</p>`;

  return { context, title: ownerMessages.pageTitle.replace('{name}', () => name), content };
}
