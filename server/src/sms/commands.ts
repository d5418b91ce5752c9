import { formatYuan, MAX_AMOUNT_FEN } from '@carwash/core/money';
import { shopDay } from '@carwash/core/shop-time';
import type { Command } from 'commander';
import type { WithContext } from '../subject';
import { makeCode, unusedCodes, voidCode } from './codes';

function readFen(typed = ''): number {
  const digits = typed.normalize('NFKC').trim();
  const fen = /^\d+$/.test(digits) ? Number(digits) : 0;
  if (fen >= 1 && fen <= MAX_AMOUNT_FEN) return fen;
  throw new Error(`--fen needs a whole number of fen from 1 to ${MAX_AMOUNT_FEN}`);
}

export function codeCommands(program: Command, withContext: WithContext): void {
  const smsCode = program
    .command('sms-code')
    .description("print a new code that tops up a shop's SMS balance")
    .option('--fen <amount>', 'what the code is worth, in fen')
    .action((options: { fen?: string }) => {
      const amountFen = readFen(options.fen);
      return withContext(async ({ db }) => {
        const { id, code } = await makeCode(db, amountFen);
        console.log(
          `Worth ${formatYuan(amountFen)}, with id ${id}. It is shown only once:\n${code}`,
        );
      });
    });

  smsCode
    .command('list')
    .description('list the unused codes: id, day made and worth')
    .action(() =>
      withContext(async ({ db }) => {
        const lines = (await unusedCodes(db)).map(
          ({ id, createdAt, amountFen }) =>
            `${id}  ${shopDay(createdAt)}  ${formatYuan(amountFen)}`,
        );
        console.log(lines.join('\n') || 'There are no unused codes.');
      }),
    );

  smsCode
    .command('void <id-or-code...>')
    .description('make an unused code worthless')
    .action((words: string[]) =>
      withContext(async ({ db }) => {
        if (!(await voidCode(db, words.join(' ')))) throw new Error('no unused code matches that');
        console.log('The code is void.');
      }),
    );
}
