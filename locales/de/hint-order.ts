import type { hintOrder as english } from '../en/hint-order';

export const hintOrder: typeof english = {};
