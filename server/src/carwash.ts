#!/usr/bin/env node
import { createProgram } from './cli/program';
import { messageOf } from './error-message';

try {
  await createProgram().parseAsync();
} catch (error) {
  process.stderr.write(`carwash: ${messageOf(error)}\n`);
  process.exitCode = 1;
}
