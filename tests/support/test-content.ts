import { resolveAssets } from '@/domain/content-assets';
import collectionJson from '@/tests/fixtures/collection/content.json';

/**
 * A fixed copy of the sample collection, so that no test depends on a museum's content. Every asset
 * has the id 1, like every asset import in Jest.
 */
export const testContent = resolveAssets(collectionJson, () => 1);
