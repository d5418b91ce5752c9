// What WeChat and its browser ask of the server, without a token.
import { z } from 'zod';
import { id } from './fields';
import { verifyFile } from './official-account';
import { route } from './route';

const ofShop = z.object({ shopId: id });
const signedPart = z.string().max(200);
const signed = z.object({ timestamp: signedPart, nonce: signedPart });

export const checkCallback = route({
  method: 'GET',
  path: '/public/shops/:shopId/wechat',
  summary: "WeChat's check of the callback address",
  access: 'public',
  params: ofShop,
  query: signed.extend({ signature: signedPart, echostr: signedPart }),
  produces: 'text/plain',
});

export const receiveCallback = route({
  method: 'POST',
  path: '/public/shops/:shopId/wechat',
  summary: "An event from WeChat, encrypted as the account's safe mode does",
  access: 'public',
  params: ofShop,
  query: signed.extend({ msg_signature: signedPart }),
  consumes: 'text/xml',
  produces: 'text/xml',
});

export const getBanner = route({
  method: 'GET',
  path: '/public/shops/:shopId/banner',
  summary: "The shop's banner",
  access: 'public',
  params: ofShop,
  produces: 'image/jpeg',
});

export const getVerifyFile = route({
  method: 'GET',
  path: '/MP_verify_:name.txt',
  atRoot: true,
  summary: 'The file by which WeChat checks that an account may use this domain',
  access: 'public',
  params: verifyFile.pick({ name: true }),
  produces: 'text/plain',
});
