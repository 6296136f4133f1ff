import { runCli } from '../cli';

interface CommandResult {
  exitCode: number;
  output: string;
}

export async function runCommand(...args: string[]): Promise<CommandResult> {
  const chunks: string[] = [];
  const stream = { write: (text: string) => chunks.push(text) };
  const exitCode = await runCli(args, { stdout: stream, stderr: stream });
  return { exitCode, output: chunks.join('') };
}
