import type { Localized } from '@/domain/language';

export interface Plaque extends Localized<'title' | 'date' | 'room'> {
  sculptureId: string;
  plaqueCode: string;
  /** Of the photo in the marker; otherwise empty. */
  photoCredit: string;
  /** The print master or a museum's own image. Null for a plaque with only a code. */
  marker: { image: Buffer; widthCm: number } | null;
}

interface ObjectLocation {
  object: Localized<'name'>;
  sculpture: Localized<'title' | 'room'> & { plaqueCode: string };
}

interface PrintedMuseum extends Localized<'name'> {
  /** In any image format. */
  logo: Buffer | null;
  /** Empty for the default, "Findling". */
  appName: string;
}

export interface PrintJob {
  museum: PrintedMuseum;
  plaques: Plaque[];
  /** The rows of the front-desk sheet, which is left out when there are none. */
  objectLocations: ObjectLocation[];
}
