import { FINISHES } from '@/domain/content';

import { writeProjectFile } from '../write-project-file';
import { encodeEnvironment } from './environment';
import { encodeMatcap } from './matcaps';

export async function generateLighting(): Promise<void> {
  for (const finish of FINISHES) {
    await writeProjectFile(`assets/matcaps/matcap_${finish}.png`, await encodeMatcap(finish));
  }
  await writeProjectFile('assets/environment/gallery_light.hdr', encodeEnvironment());
}
