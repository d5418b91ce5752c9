import { ENDINGS, PROVINCES } from '@carwash/core/plates';
import { DIGITS, LETTERS } from './layouts';

/** The model's answer at one step along a line, reduced to what plates are made of. */
export interface Step {
  /** The chance of no character. Punctuation counts, since screws and frames are read as that. */
  gap: number;
  dash: number;
  /** The chance of a Chinese character of any kind. */
  han: number;
  characters: Map<string, number>;
}

const ON_PLATES = `${DIGITS}${LETTERS}${PROVINCES}${ENDINGS}`;
const DASHES = /^[\p{Pd}·•.:~=_]$/u;

/** Gives the function that reduces an answer over `symbols` to steps. */
export function stepsOver(symbols: string[]) {
  const plain = symbols.map((symbol) => symbol.normalize('NFKC').toUpperCase().replace('粵', '粤'));
  const where = (test: (symbol: string) => boolean) =>
    plain.flatMap((symbol, at) => (test(symbol) ? [at] : []));
  const gaps = where((symbol) => !/[\p{L}\p{N}¥$%]/u.test(symbol));
  const dashes = where((symbol) => DASHES.test(symbol));
  const hans = where((symbol) => /\p{Script=Han}/u.test(symbol));
  const characters = [...ON_PLATES].map((each) => [each, where((one) => one === each)] as const);

  return (answer: Float32Array): Step[] =>
    Array.from({ length: answer.length / symbols.length }, (_, nth) => {
      const chanceOf = (group: number[]) =>
        group.reduce((sum, symbol) => sum + (answer[nth * symbols.length + symbol] ?? 0), 0);
      return {
        gap: chanceOf(gaps),
        dash: chanceOf(dashes),
        han: chanceOf(hans),
        characters: new Map(characters.map(([character, group]) => [character, chanceOf(group)])),
      };
    });
}

/** The likeliest text, with `?` for what no plate has. */
export function plainText(steps: Step[]): string {
  const likeliest = steps.map(({ gap, characters }) => {
    if (gap > 0.5) return '';
    const [character, chance] = [...characters].reduce((a, b) => (b[1] > a[1] ? b : a));
    return chance > 0.2 ? character : '?';
  });
  return likeliest.filter((character, at) => character !== likeliest[at - 1]).join('');
}
