import { newOpenId, type StandInAccount } from '../src/demo/wechat/account';

/** A customer's WeChat browser on a shop's page: it keeps cookies and follows redirects. */
export function buyerAt(
  url: string,
  shopId: string,
  account: StandInAccount,
  openId = newOpenId(),
) {
  const page = `${url}/api/public/shops/${shopId}/buy`;
  const cookies = new Map<string, string>();
  let proof = '';

  async function step(address: string, form?: Record<string, string>, language = 'en-US') {
    const response = await fetch(address, {
      method: form ? 'POST' : 'GET',
      body: form && new URLSearchParams(form),
      redirect: 'manual',
      headers: { 'accept-language': language, cookie: [...cookies.values()].join('; ') },
    });
    for (const cookie of response.headers.getSetCookie()) {
      cookies.set(cookie.split('=')[0]!, cookie.split(';')[0]!);
    }
    const { status, headers } = response;
    return { status, headers, next: headers.get('location'), html: await response.text() };
  }

  async function go(address: string, form?: Record<string, string>, language?: string) {
    let answer = await step(address, form, language);
    while (answer.next) answer = await step(answer.next, undefined, language);
    proof = /name="proof" value="(\w+)"/.exec(answer.html)?.[1] ?? proof;
    return answer;
  }

  return {
    openId,
    page,
    cookies,
    step,
    go,
    open(language?: string) {
      account.visitor = openId;
      return go(page, undefined, language);
    },
    order: (fields: Record<string, string>, at = page) =>
      go(at, { proof, plate: '粤B12345', phone: '13800138000', ...fields }),
    withdraw: (orderId: string) => go(`${page}/withdraw`, { proof, orderId }),
  };
}
