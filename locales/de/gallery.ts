import type { gallery as english } from '../en/gallery';

export const gallery: typeof english = {};
