import type { Localized } from '@/domain/language';

export interface Plaque extends Localized<'title' | 'date' | 'room'> {
  sculptureId: string;
  plaqueCode: string;
  /** The print master or a museum's own image. Null for a plaque with only a code. */
  marker: { image: Buffer; widthCm: number } | null;
}

export interface PrintJob {
  museum: Localized<'name'>;
  plaques: Plaque[];
  /** In the order of the front-desk sheet. */
  objects: (Localized<'name'> & { sculptureId: string })[];
}
