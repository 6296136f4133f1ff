import Papa from 'papaparse';

import { writeProjectFile } from '../write-project-file';
import { encodeTexture } from './paint';
import { SAMPLE_SURFACES } from './surfaces';

export async function generateSurfaces(): Promise<void> {
  const rows = [];
  for (const [id, { nameDe, nameEn, finish, paintTexture }] of Object.entries(SAMPLE_SURFACES)) {
    const texture = `${id}.jpg`;
    await writeProjectFile(`content/source/textures/${texture}`, await encodeTexture(paintTexture));
    rows.push({ id, name_de: nameDe, name_en: nameEn, texture, finish });
  }
  await writeProjectFile(
    'content/source/surfaces.csv',
    `${Papa.unparse(rows, { newline: '\n' })}\n`,
  );
}
