import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';

const { scripts } = JSON.parse(readFileSync(new URL('../../package.json', import.meta.url)));
const [, ...NODE_ARGUMENTS] = scripts.start.split(' ');

/** Runs the command of `npm start` as a process of its own, on a free loopback port. */
export async function startProductionProcess(variables) {
  const child = spawn(process.execPath, NODE_ARGUMENTS, {
    env: { HOST: '127.0.0.1', PORT: '0', RATE_LIMIT_MULTIPLIER: '1000', ...variables },
  });
  const exit = once(child, 'close');
  let output = '';

  const port = await new Promise((resolve, reject) => {
    function appendOutput(text) {
      output += text;
      const match = /Listening on [\d.]+:(\d+)/.exec(output);
      if (match) resolve(match[1]);
    }
    child.stdout.on('data', appendOutput);
    child.stderr.on('data', appendOutput);
    exit.then(() => reject(new Error(output)));
  });

  /** Resolves to the exit code. */
  async function stop(signal = 'SIGTERM') {
    child.kill(signal);
    return (await exit)[0];
  }

  return { url: `http://127.0.0.1:${port}`, pid: child.pid, getOutput: () => output, stop };
}
