#!/usr/bin/env node
import { existsSync } from 'node:fs';
import { program } from 'commander';
import { isDiskFull, isUnavailable } from './db/failures.js';
import { SETTINGS_HELP } from './settingsHelp.js';
import { ApiError, OperatorError } from './support/errors.js';
import { importAll } from './support/modules.js';

if (existsSync('.env')) process.loadEnvFile('.env');

program
  .name('upr')
  .description('Runs and looks after a University Professor Rating server.')
  .addHelpText('after', SETTINGS_HELP);

for (const addCommand of await importAll(
  new URL('commands/', import.meta.url)
)) {
  addCommand(program);
}

function explain(error) {
  if (error instanceof OperatorError || error instanceof ApiError)
    return error.message;
  if (isDiskFull(error))
    return 'The disk is full. Free some space and run this again.';
  if (isUnavailable(error))
    return `The database is not answering: ${error.message}.`;
  return error.syscall ? error.message : error.stack;
}

try {
  await program.parseAsync();
} catch (error) {
  console.error(`upr: ${explain(error)}`);
  process.exitCode = 1;
}
