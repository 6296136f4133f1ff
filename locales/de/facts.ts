import type { facts as english } from '../en/facts';

export const facts: typeof english = {};
