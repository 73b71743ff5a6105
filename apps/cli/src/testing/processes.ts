import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

const FROM_SOURCE = [
  process.execPath,
  '--import',
  'tsx',
  fileURLToPath(new URL('../main.ts', import.meta.url)),
];
const OUTPUT_KEPT = 1_000_000;

export interface ProcessOptions {
  env?: NodeJS.ProcessEnv;
  /** The program and its first arguments. By default, the command run from source. */
  program?: string[];
}

function launch(args: string[], { env, program = FROM_SOURCE }: ProcessOptions) {
  const [file = '', ...first] = program;
  const child = spawn(file, [...first, ...args], { env: { ...process.env, ...env } });
  const printed = { stdout: '', stderr: '' };
  for (const name of ['stdout', 'stderr'] as const) {
    child[name].setEncoding('utf8').on('data', (text: string) => {
      if (printed[name].length < OUTPUT_KEPT) printed[name] += text;
    });
  }
  const ended = once(child, 'close').then(([code]) => ({
    code: code as number | null,
    ...printed,
  }));
  return { child, printed, ended };
}

/** Runs the command to its end. */
export const runCommand = (args: string[], options: ProcessOptions = {}) =>
  launch(args, options).ended;

/** Starts the command and waits until it prints `ready`, whose first group becomes `address`. */
export async function startCommand(args: string[], ready: RegExp, options: ProcessOptions = {}) {
  const { child, printed, ended } = launch(args, options);
  const address = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', function look() {
      const match = ready.exec(printed.stdout);
      if (!match) return;
      child.stdout.off('data', look);
      resolve(match[1] ?? '');
    });
    ended.then(
      ({ stderr }) => reject(new Error(`It ended before it was ready: ${stderr}`)),
      reject,
    );
  });
  return {
    address,
    child,
    printed,
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return ended;
    },
  };
}
