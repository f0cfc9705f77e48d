import { PAYMENT_PROVIDER_NAMES, type PaymentOption } from '@iou/core';
import { html, raw } from 'hono/html';
import { COPY_SCRIPT } from './copyScript';
import { renderIcon } from './icons';
import type { Html } from './markup';
import type { PageMessages } from './messages';

function renderPaymentOption(messages: PageMessages, option: PaymentOption): Html {
  const { method, identifier } = option;
  const name = method === 'bankDetails' ? messages.bankTransfer : PAYMENT_PROVIDER_NAMES[method];
  const payLink =
    'url' in option &&
    html`<a class="chip" href="${option.url}" aria-describedby="${method}">${messages.pay}</a>`;

  return html`<div class="method">
    <div>
      <b id="${method}">${name}</b>
      <p class="verbatim" dir="${method === 'bankDetails' ? 'auto' : 'ltr'}">${identifier}</p>
    </div>
    <button
      class="chip copy"
      aria-label="${messages.copy}"
      data-copied-label="${messages.copied}"
      aria-describedby="${method}"
      hidden
    >
      ${renderIcon('copy')}${renderIcon('check')}
    </button>
    ${payLink}
  </div>`;
}

export function renderPaymentOptions(messages: PageMessages, options: PaymentOption[]): Html {
  return html`<section class="card methods">
      <h2>${messages.paymentMethods}</h2>
      ${options.map((option) => renderPaymentOption(messages, option))}
    </section>
    ${raw(`<script>${COPY_SCRIPT}</script>`)}`;
}
