import { spawn, type ChildProcessWithoutNullStreams } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');

export type Variables = Record<string, string | undefined>;

export interface ScriptResult {
  code: number | null;
  stdout: string;
  stderr: string;
}

interface RunningScript {
  child: ChildProcessWithoutNullStreams;
  result: Promise<ScriptResult>;
}

/** Starts one of the project's commands as a single process, so that signals reach it. */
export function startScript(
  script: string,
  args: string[],
  env: Variables = {},
  cwd = PROJECT_ROOT,
): RunningScript {
  const child = spawn(process.execPath, ['--import', 'tsx', script, ...args], {
    cwd,
    env: { ...process.env, ...env },
  });
  const output = { stdout: '', stderr: '' };
  child.stdout.setEncoding('utf8').on('data', text => (output.stdout += text));
  child.stderr.setEncoding('utf8').on('data', text => (output.stderr += text));
  return { child, result: once(child, 'close').then(([code]) => ({ code, ...output })) };
}

/** Runs a command on a temporary file that holds the bank, or exactly the given bytes. */
export async function runOnBank(
  script: string,
  bank: object,
  args: string[] = [],
  env: Variables = {},
): Promise<ScriptResult> {
  const folder = await mkdtemp(path.join(tmpdir(), 'desyatka-'));
  try {
    const file = path.join(folder, 'bank.json');
    await writeFile(file, Buffer.isBuffer(bank) ? bank : JSON.stringify(bank));
    return await startScript(script, [file, ...args], env).result;
  } finally {
    await rm(folder, { recursive: true });
  }
}
