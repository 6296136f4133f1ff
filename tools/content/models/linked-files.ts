import { readdirSync } from 'node:fs';
import { dirname, join, posix } from 'node:path';

import { InvalidFileError } from '../problem';

const LINKED_FILE_PATTERN = /(^|\/)[^./][^/]*\.(bin|mtl|jpe?g|png|webp|avif|tiff?|ktx2|bmp|tga)$/i;

function normalizeName(name: string): string {
  return posix.normalize(name.replaceAll('\\', '/')).normalize('NFC').toLowerCase();
}

/** The buffers, material lists and images that a model can name, relative to its directory. */
export function listLinkableFiles(modelPath: string): string[] {
  return readdirSync(dirname(modelPath), { recursive: true, encoding: 'utf8' })
    .map((name) => name.replaceAll('\\', '/'))
    .filter((name) => LINKED_FILE_PATTERN.test(name))
    .sort();
}

/**
 * Returns the path of the file that `link` names. Exporters write paths of their own machine, so a
 * unique base name also matches. No link reaches outside the model's directory.
 */
export function resolveLink(modelPath: string, link: string): string {
  const names = listLinkableFiles(modelPath);
  const linkName = normalizeName(link);
  const baseNameMatches = names.filter(
    (name) => posix.basename(normalizeName(name)) === posix.basename(linkName),
  );
  const match =
    baseNameMatches.length === 1
      ? baseNameMatches[0]
      : baseNameMatches.find((name) => normalizeName(name) === linkName);
  if (!match) {
    throw createMissingLinkError(link);
  }
  return join(dirname(modelPath), match);
}

export function createMissingLinkError(link: string): InvalidFileError {
  return new InvalidFileError(
    `needs the file "${link}", which is not in its folder.`,
    'Copy that file next to the model. If it only holds colours, you can fill in texture instead.',
  );
}
