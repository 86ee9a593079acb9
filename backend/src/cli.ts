#!/usr/bin/env node
import { Command } from 'commander';
import { version } from '../package.json';
import { serveCommand } from './commands/serve';
import { InputError } from './errors';

const importCommand = new Command('import').description('load data; all or nothing');

const program = new Command('truck-nav')
  .description('Hazards, docks and checked truck routes for Australia')
  .version(version)
  .addCommand(importCommand)
  .addCommand(serveCommand);

program.parseAsync().catch((error: unknown) => {
  console.error(error instanceof InputError ? `error: ${error.message}` : error);
  process.exit(1);
});
