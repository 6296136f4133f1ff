import { Box3, Vector3 } from 'three';

import type { Language } from '@/domain/language';

import type { MaterialId } from '../photo/materials';
import { getPartVertices, type PlacedPart } from '../photo/placed-part';
import { readSourceSheet, writeSourceSheet } from '../sample-source';
import { assembleFigure } from './assemble-figure';
import { COMPOSITIONS } from './rooms/all-rooms';

/** The words of a museum label, each with the materials that it applies to. */
const LABEL_TERMS: (Record<Language, string> & { materialIds: MaterialId[] })[] = [
  { de: 'Bronze', en: 'bronze', materialIds: ['bronze', 'patina', 'gold', 'crescent'] },
  { de: 'Blattgold', en: 'gold leaf', materialIds: ['gold', 'crescent'] },
  { de: 'Stahl', en: 'steel', materialIds: ['steel', 'spoon', 'red', 'blue', 'cone', 'sphere'] },
  { de: 'Lack', en: 'paint', materialIds: ['red', 'blue', 'cone', 'sphere'] },
  { de: 'Eisen', en: 'iron', materialIds: ['iron'] },
  { de: 'Kupfer', en: 'copper', materialIds: ['copper', 'ring'] },
  { de: 'Gips', en: 'plaster', materialIds: ['plaster'] },
  { de: 'Granit', en: 'granite', materialIds: ['granite'] },
  { de: 'Stein', en: 'stone', materialIds: ['pebble'] },
  { de: 'Holz', en: 'wood', materialIds: ['wood', 'branch'] },
  { de: 'Terrakotta', en: 'terracotta', materialIds: ['terracotta', 'flowerpot'] },
  { de: 'Porzellan', en: 'porcelain', materialIds: ['plate'] },
  { de: 'Glas', en: 'glass', materialIds: ['bottle'] },
  { de: 'Muschelschale', en: 'seashell', materialIds: ['scallop_shell'] },
  { de: 'Schneckenhaus', en: 'snail shell', materialIds: ['snail_shell'] },
];
const MAX_TERM_COUNT = 4;
/** Keeps details such as eyes off the label. */
const MIN_AREA_RATIO = 0.05;

interface BoundedPart extends PlacedPart {
  bounds: Box3;
}

function sumFrontAreas(parts: BoundedPart[]): number {
  return parts
    .map(({ bounds }) => bounds.getSize(new Vector3()))
    .reduce((sum, { x, y }) => sum + x * y, 0);
}

function formatMaterials(parts: BoundedPart[], language: Language): string {
  const words = LABEL_TERMS.map((term) => ({
    word: term[language],
    area: sumFrontAreas(parts.filter((part) => term.materialIds.includes(part.materialId))),
  }))
    .filter(({ area }) => area >= MIN_AREA_RATIO * sumFrontAreas(parts))
    .sort((first, second) => second.area - first.area)
    .slice(0, MAX_TERM_COUNT)
    .map(({ word }) => word);
  const text = words.join(', ');
  return text[0].toUpperCase() + text.slice(1);
}

/** Height, width and depth, in the order of museum labels. */
function formatDimensions(parts: BoundedPart[]): string {
  const { min, max } = parts.reduce((union, { bounds }) => union.union(bounds), new Box3());
  return `${[max.y, max.x - min.x, max.z - min.z].map(Math.round).join(' × ')} cm`;
}

/** Rewrites the columns of sculptures.csv that follow from the compositions. */
export async function generateLabels(): Promise<void> {
  const rows = readSourceSheet('sculptures.csv').map((row) => {
    const parts = assembleFigure(COMPOSITIONS[row.id]).map((part) => ({
      ...part,
      bounds: new Box3().setFromPoints(getPartVertices(part)),
    }));
    return {
      ...row,
      material_de: formatMaterials(parts, 'de'),
      material_en: formatMaterials(parts, 'en'),
      dimensions: formatDimensions(parts),
      shapes: [...new Set(parts.map(({ objectId }) => objectId))].join(', '),
    };
  });
  await writeSourceSheet('sculptures.csv', rows);
}
