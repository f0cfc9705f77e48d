import { fork } from 'node:child_process';
import { once } from 'node:events';

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;

/** Runs the server with fakes in a child process. `mainUrl` must send its port to the parent. */
export async function startServerProcess(
  databaseUrl: string,
  { port = 0, mainUrl = new URL('serverProcessMain.ts', import.meta.url) } = {},
) {
  const execArgv = ['--import', 'tsx', '--expose-gc'];
  const child = fork(mainUrl, [databaseUrl, String(port)], { execArgv });
  const exit = once(child, 'exit');

  async function receiveMessage() {
    const [message] = await Promise.race([once(child, 'message'), exit]);
    if (child.exitCode !== null) throw new Error(`The server exited with code ${child.exitCode}`);
    return message;
  }

  const boundPort: number = await receiveMessage();
  return {
    port: boundPort,
    url: `http://127.0.0.1:${boundPort}`,
    /** Measured after a garbage collection. */
    getMemoryUsage(): Promise<NodeJS.MemoryUsage> {
      child.send('getMemoryUsage');
      return receiveMessage();
    },
    async kill() {
      child.kill('SIGKILL');
      await exit;
    },
  };
}
