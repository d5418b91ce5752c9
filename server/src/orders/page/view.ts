import { createHash } from 'node:crypto';
import type { OrderTerms } from '@carwash/core/api/buy-page';
import { formatYuan } from '@carwash/core/money';
import type { FieldProblems } from '@carwash/core/problems';
import { dayAndClock } from '@carwash/core/shop-time';
import type { InferResult } from 'kysely';
import type { selfBuyProducts } from '../placing';
import type { OrderRow } from '../tables';
import { html, Markup } from './html';
import { STYLE } from './style';
import type { Words } from './words';

export const PAGE_HEADERS = {
  'content-type': 'text/html; charset=utf-8',
  'content-security-policy': [
    "default-src 'none'",
    `style-src 'sha256-${createHash('sha256').update(STYLE).digest('base64')}'`,
    "img-src 'self'",
    "form-action 'self'",
    "base-uri 'none'",
    "frame-ancestors 'none'",
  ].join('; '),
  'x-content-type-options': 'nosniff',
  'referrer-policy': 'no-referrer',
};

interface Storefront {
  words: Words;
  shopName: string;
  bannerUrl: string | null;
  /** The page's own address. */
  url: string;
}

type OnSale = InferResult<ReturnType<typeof selfBuyProducts>>[number];

interface OrderForm {
  proof: string;
  products: OnSale[];
  typed: OrderTerms;
  problems: FieldProblems;
}

export const framed = ({ words, shopName, bannerUrl }: Storefront, contents: Markup[]): string =>
  html`<!doctype html>
    <html lang="${words.language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="format-detection" content="telephone=no" />
        <title>${words.title} · ${shopName}</title>
        ${new Markup(`<style>${STYLE}</style>`)}
      </head>
      <body>
        <main>
          <header>
            <p class="muted">${words.title}</p>
            <h1>${shopName}</h1>
          </header>
          ${bannerUrl && html`<img class="banner" src="${bannerUrl}" alt="" />`} ${contents}
        </main>
      </body>
    </html>`.text;

export const notice = (tone: 'confirmed' | 'pending' | 'refused', text: string): Markup =>
  html`<p class="notice ${tone}" role="${tone === 'refused' ? 'alert' : 'status'}">${text}</p>`;

export const openAgain = ({ words, url }: Storefront): Markup =>
  html`<a class="button" href="${url}">${words.openAgain}</a>`;

const termsOf = (words: Words, { uses, bonusFen, serviceName, validDays }: OnSale) =>
  [
    uses === null ? words.stored : words.washes(uses),
    bonusFen > 0 && words.bonus(formatYuan(bonusFen)),
    serviceName && words.only(serviceName),
    validDays === null ? words.noExpiry : words.validDays(validDays),
  ]
    .filter(Boolean)
    .join(' · ');

const option = (words: Words, product: OnSale, chosen: boolean) =>
  html`<label class="option">
    <input type="radio" name="productId" value="${product.id}" ${chosen && html`checked`} />
    <span class="line">
      <b class="grow">${product.name}</b>
      <b>${formatYuan(product.priceFen)}</b>
      <small>${termsOf(words, product)}</small>
    </span>
  </label>`;

function field(words: Words, form: OrderForm, name: 'plate' | 'phone', keyboard: Markup) {
  const wrong = name in form.problems;
  const isFirstWrong = Object.keys(form.problems)[0] === name;
  return html`<div class="field">
    <label for="${name}">${words[name]}</label>
    <input
      id="${name}"
      name="${name}"
      value="${form.typed[name]}"
      aria-invalid="${String(wrong)}"
      aria-describedby="${name}-note"
      ${keyboard}
      ${isFirstWrong && html`autofocus`}
    />
    ${
      wrong
        ? html`<p id="${name}-note" class="error" role="alert">${words.problems[name]}</p>`
        : html`<small id="${name}-note">${words[`${name}Hint`]}</small>`
    }
  </div>`;
}

export function orderForm({ words, url }: Storefront, form: OrderForm): Markup {
  const { products, typed, problems, proof } = form;
  if (products.length === 0) return notice('pending', words.nothingOnSale);
  const chosen = typed.productId || (products.length === 1 && products[0]?.id);
  return html`<form method="post" action="${url}" novalidate>
    <fieldset>
      <legend>${words.product}</legend>
      ${problems.productId && html`<p class="error" role="alert">${words.problems.productId}</p>`}
      ${products.map((product) => option(words, product, product.id === chosen))}
    </fieldset>
    ${field(words, form, 'plate', html`autocapitalize="characters" spellcheck="false"`)}
    ${field(words, form, 'phone', html`type="tel" autocomplete="tel"`)}
    <input type="hidden" name="proof" value="${proof}" />
    <button class="button">${words.submit}</button>
    <p class="muted">${words.payAtShop}</p>
  </form>`;
}

/** Only what the visitor typed or chose, and how far it has come. */
const ownOrder = ({ words, url }: Storefront, order: OrderRow, proof: string | null) =>
  html`<article class="card">
    <div class="line">
      <b class="grow">${order.productName}</b>
      <span class="chip ${order.status}">${words.statuses[order.status]}</span>
    </div>
    <div class="line">
      <span class="grow">${order.plate}</span>
      ${order.status === 'pending' && html`<b>${formatYuan(order.priceFen)}</b>`}
    </div>
    <p class="muted">${order.phone} · ${dayAndClock(order.createdAt)}</p>
    ${
      order.status === 'pending' &&
      proof &&
      html`<form method="post" action="${url}/withdraw">
        <button class="button quiet" name="orderId" value="${order.id}">${words.withdraw}</button>
        <input type="hidden" name="proof" value="${proof}" />
      </form>`
    }
  </article>`;

/** Without a `proof` they cannot be withdrawn. */
export const ownOrders = (front: Storefront, orders: OrderRow[], proof: string | null): Markup =>
  html`${
    orders.length > 0 &&
    html`<section>
      <h2>${front.words.yourOrders}</h2>
      ${orders.map((order) => ownOrder(front, order, proof))}
    </section>`
  }`;
