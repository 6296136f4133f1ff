import type { tutorial as english } from '../en/tutorial';

export const tutorial: typeof english = {};
