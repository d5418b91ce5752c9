import { Command } from 'commander';
import { version } from '../../../package.json';
import { subjects } from '../subjects';
import { audit } from './audit';
import { backup, restore } from './backup';
import { demo } from './demo';
import { serve } from './serve';
import { withContext } from './with-database';

export function createProgram(): Command {
  const program = new Command('carwash')
    .description('Membership cards for car wash shops. Settings come from the environment.')
    .version(version)
    .showSuggestionAfterError(false);
  program
    .command('serve')
    .description('serve the API and the web app, and run the background work')
    .action(() => serve(process.env));
  program
    .command('demo')
    .description('serve a sample shop on throwaway data, with stand-ins for SMS and WeChat')
    .action(demo);
  program
    .command('audit')
    .description('check every card and SMS balance against its ledger')
    .action(audit);
  program
    .command('backup <file>')
    .description('write a consistent copy of the data')
    .action(backup);
  program
    .command('restore <file>')
    .description('load a backup into an empty database')
    .action(restore);
  for (const subject of subjects) subject.commands?.(program, withContext);
  return program;
}
