import { Command } from 'commander';
import { LiveData } from '../data/LiveData';
import { buildServer } from '../http/server';
import { dataOption } from './options';

export const serveCommand = new Command('serve')
  .description('serve the API and the browser app')
  .addOption(dataOption())
  .option('--port <number>', 'the port; 0 picks a free one', '8080')
  .option('--host <address>', 'the address to listen on', '127.0.0.1')
  .action(async ({ data, port, host }: { data: string; port: string; host: string }) => {
    const server = await buildServer(await LiveData.open(data));
    console.log(`Truck Nav is at ${await server.listen({ port: Number(port), host })}`);
  });
