#!/usr/bin/env node
import { Command } from 'commander';
import { addOperatorCommands } from './commands/operator';
import { serve } from './commands/serve';
import { Refusal, SetupProblem } from './errors';

const SETTINGS_HELP = `
Settings are environment variables:
  PORT, HOST      where to listen (3000, 127.0.0.1)
  DATA_DIR        the embedded database and mail files (./data)
  DATABASE_URL    use a PostgreSQL server
  SMTP_URL        send mail through this server
  MODE            sandbox (default) or production
  CARRIER_MODULE, PROCESSOR_MODULE
                  your own adapters, in place of the built-in stand-ins
docs/production.md lists them all.`;

const program = new Command('luggage-shipping')
  .description('Ship luggage ahead, door to door: the API, the web app and the operator’s commands')
  .addHelpText('after', SETTINGS_HELP)
  .showHelpAfterError();

program.command('serve').description('serve the API under /api and the app at /').action(serve);
addOperatorCommands(program);

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof SetupProblem || error instanceof Refusal)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
