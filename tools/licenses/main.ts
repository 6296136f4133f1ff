import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { createLicenseList } from './license-list';

const outputPath = path.join(__dirname, '../../assets/licenses.json');
const licenseList = createLicenseList();
writeFileSync(outputPath, `${JSON.stringify(licenseList, null, 2)}\n`);
console.log(`Wrote ${licenseList.packages.length} entries to ${outputPath}`);
