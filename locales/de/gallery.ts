import type { gallery as english } from '../en/gallery';

export const gallery: typeof english = {
  modelsLoading: '3D-Ansicht wird geladen',
  modelsFailedTitle: 'Die 3D-Ansicht lädt nicht',
  modelsFailedMessage: 'Deine Objekte und Figuren sind noch da.',
};
