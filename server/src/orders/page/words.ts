import { MOST_OPEN_ORDERS } from '@carwash/core/api/buy-page';
import { negotiate } from '@fastify/accept-negotiator';

const zh = {
  language: 'zh-CN',
  title: '购买会员卡',
  product: '选择会员卡',
  stored: '储值卡',
  washes: (count: number) => `${count} 次`,
  bonus: (amount: string) => `赠送 ${amount}`,
  only: (service: string) => `仅限${service}`,
  validDays: (count: number) => `${count} 天有效`,
  noExpiry: '长期有效',
  plate: '车牌号',
  plateHint: '如 粤B12345',
  phone: '手机号',
  phoneHint: '供门店核对订单、发送消费短信',
  submit: '提交订单',
  payAtShop: '本页不收款。到店付款后，由店员为您开卡。',
  yourOrders: '我的订单',
  statuses: { pending: '待付款', confirmed: '已开卡', cancelled: '已取消' },
  withdraw: '取消订单',
  placed: '订单已提交。请到店付款，并告知店员您的车牌号。',
  nothingOnSale: '暂无可在线购买的会员卡，请到店咨询。',
  openAgain: '重新打开',
  problems: {
    productId: '请选择一种在售的会员卡',
    plate: '请输入车牌号，只含汉字、字母和数字，如 粤B12345',
    phone: '请输入由数字组成的手机号，如 13800138000',
  },
  refusals: {
    closed: '门店暂不接受在线订单，请到店咨询。',
    tooManyOpen: `最多可有 ${MOST_OPEN_ORDERS} 个待付款订单。请先付款或取消其中一个。`,
    tooOften: '操作过于频繁，请稍后再试。',
    unidentified: '未能通过微信确认您的身份，请重新打开本页。',
    expired: '页面已过期，本次操作未生效。请重新打开。',
  },
};

export type Words = typeof zh;

const en: Words = {
  language: 'en',
  title: 'Buy a card',
  product: 'Choose a card',
  stored: 'Stored value',
  washes: (count) => `${count} ${count === 1 ? 'wash' : 'washes'}`,
  bonus: (amount) => `${amount} bonus`,
  only: (service) => `${service} only`,
  validDays: (count) => `${count} ${count === 1 ? 'day' : 'days'}`,
  noExpiry: 'No expiry',
  plate: 'Plate',
  plateHint: 'Such as 粤B12345',
  phone: 'Phone',
  phoneHint: 'For checking your order, and for texts when the card is used',
  submit: 'Place order',
  payAtShop: 'Nothing is charged here. Pay at the shop, and staff will issue your card.',
  yourOrders: 'Your orders',
  statuses: { pending: 'Pending', confirmed: 'Card issued', cancelled: 'Cancelled' },
  withdraw: 'Cancel order',
  placed: 'Order placed. Pay at the shop, and tell staff your plate.',
  nothingOnSale: 'No card can be ordered here at present. Please ask at the shop.',
  openAgain: 'Open again',
  problems: {
    productId: 'Choose one of the cards on sale',
    plate: 'Enter a plate in letters, digits and Chinese characters, such as 粤B12345',
    phone: 'Enter a phone number in digits, such as 13800138000',
  },
  refusals: {
    closed: 'The shop is not taking orders here at present. Please ask at the shop.',
    tooManyOpen: `You can have ${MOST_OPEN_ORDERS} pending orders. Pay for one or cancel one first.`,
    tooOften: 'Too many tries. Wait a while and try again.',
    unidentified: 'WeChat could not tell us who you are. Please open this page again.',
    expired: 'This page has expired, so nothing was changed. Please open it again.',
  },
};

/** Chinese, unless the browser prefers English of any region. */
export const wordsFor = (acceptLanguage = ''): Words =>
  negotiate(acceptLanguage.toLowerCase().replace(/[-_][\w-]*/g, ''), ['zh', 'en']) === 'en'
    ? en
    : zh;
