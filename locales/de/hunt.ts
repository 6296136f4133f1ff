import type { hunt as english } from '../en/hunt';

export const hunt: typeof english = {};
