import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { ContentPackage } from '@/domain/content';

const GENERATED_DIRECTORY = path.resolve(__dirname, '../../content/generated');

const content: ContentPackage<string> = JSON.parse(
  readFileSync(path.join(GENERATED_DIRECTORY, 'content.json'), 'utf8'),
);
const assetPaths = new Set([
  ...content.sculptures.map(({ photo }) => photo),
  ...content.sculptures.flatMap(({ markerImage }) => markerImage ?? []),
  ...content.objects.flatMap(({ model, texture }) => [model, texture]),
  ...content.objects.flatMap(({ image, silhouette }) => [image, silhouette]),
  ...content.surfaces.flatMap(({ texture, swatch }) => [texture, swatch]),
  ...content.objects.flatMap(({ closeUp }) => closeUp ?? []),
  ...content.rooms.flatMap(({ plan }) => plan?.image ?? []),
  ...[content.museum.artistPhoto, content.museum.logo].filter((picture) => picture !== null),
]);

test('contains exactly the asset files that content.json names', () => {
  const filePaths = readdirSync(GENERATED_DIRECTORY, { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .flatMap(({ name }) =>
      readdirSync(path.join(GENERATED_DIRECTORY, name)).map((fileName) => `${name}/${fileName}`),
    );

  expect(new Set(filePaths)).toEqual(assetPaths);
});

// Android derives resource names from asset paths, dropping extensions and other characters.
describe('asset base names', () => {
  const baseNames = [...assetPaths].map((assetPath) => path.parse(assetPath).name);

  test('use only a-z, 0-9 and _', () => {
    expect(baseNames.filter((name) => !/^[a-z0-9_]+$/.test(name))).toEqual([]);
  });

  test('are unique', () => {
    expect(baseNames).toEqual([...new Set(baseNames)]);
  });
});
