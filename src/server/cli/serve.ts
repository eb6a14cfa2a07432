import type { Command } from 'commander';
import { createServer } from '../create.ts';
import { addCommand, closeOnSignal, settingsFrom } from './command.ts';

export function addServeCommand(program: Command): void {
  addCommand(program, 'serve', 'Serve the app and its API')
    .option('--port <n>', 'the port (default: PORT, or 8080)')
    .option('--host <address>', 'the address to listen on (default: HOST, or 127.0.0.1)')
    .action(async (options: { data?: string; port?: string; host?: string }) => {
      const server = await createServer(settingsFrom(options));
      closeOnSignal(server);
      console.log(`Travel Assistant is ready at ${server.url}`);
    });
}
