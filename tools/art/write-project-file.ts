import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

export async function writeProjectFile(
  relativePath: string,
  data: Uint8Array | string,
): Promise<void> {
  const filePath = path.join(PROJECT_DIRECTORY, relativePath);
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, data);
}
