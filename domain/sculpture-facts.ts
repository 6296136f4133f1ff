import { getById, type ContentPackage, type Fact, type Sculpture } from './content';

export function getSculptureFacts(content: ContentPackage, sculpture: Sculpture): Fact[] {
  return sculpture.factIds.map((factId) => getById(content.facts, factId));
}
