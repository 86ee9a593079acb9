#!/usr/bin/env node
import { Command } from 'commander';
import { version } from '../package.json';
import { importCommand } from './commands/import';
import { routeCommand } from './commands/route';
import { serveCommand } from './commands/serve';
import { startCommand } from './commands/start';
import { InputError } from './errors';

const program = new Command('truck-nav')
  .description('Hazards, docks and checked truck routes for Australia')
  .version(version)
  .addCommand(importCommand)
  .addCommand(serveCommand)
  .addCommand(startCommand)
  .addCommand(routeCommand);

program.parseAsync().catch((error: unknown) => {
  // The system's own errors, such as a full disk, name their cause too.
  const isExplained = error instanceof InputError || (error instanceof Error && 'syscall' in error);
  console.error(isExplained ? `error: ${error.message}` : error);
  process.exit(1);
});
