import { existsSync } from 'node:fs';
import path from 'node:path';

// The headless shell comes first because it starts faster.
const EXECUTABLE_NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser'];

export function findChromiumPath(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    process.env.PATH?.split(path.delimiter)
      .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)))
      .find(existsSync);
  if (!executablePath) {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  }
  return executablePath;
}
