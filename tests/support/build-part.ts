import { createPart, type Part } from '@/domain/creation';

export function buildPart(overrides: Partial<Part> = {}): Part {
  return createPart({ id: 'part', creationId: 'creation', objectId: 'sphere', ...overrides });
}
