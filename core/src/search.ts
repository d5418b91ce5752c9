// How typed text finds a customer. The database keeps each customer's `searchText` itself, by its
// function `search_form`: changing `searchForm` takes a migration.

const PUNCTUATION = /[\s.·•・‧∙⋅●。()+−ー\u2010-\u2015\u200b-\u200f\u202a-\u202e\u2060\ufeff-]/g;

/** Without its plus, a country code needs enough after it not to be a number's last digits. */
const DIALLING_PREFIX = /^(?:0086(?=\d{3})|86(?=1[3-9]\d{5})|00(?=[1-9]\d{7}))/;

const searchForm = (text: string): string =>
  text.normalize('NFKC').replace(PUNCTUATION, '').toLowerCase().replaceAll('粵', '粤');

/** What to look for in a `searchText`. Empty matches everyone. */
export function searchTerm(typed: string): string {
  const dialled = /^[^\p{L}\p{N}]*[+＋]/u.test(typed);
  return searchForm(typed).replace(dialled ? /^8(?:6|$)/ : DIALLING_PREFIX, '');
}

/** A line for each field. No term holds a line break, so none matches across two fields. */
export const searchText = (name: string | null, phone: string | null, plates: string[]): string =>
  [name ?? '', phone ?? '', ...plates].map(searchForm).join('\n');
