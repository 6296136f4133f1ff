import committedLicenseList from '@/assets/licenses.json';

import { createLicenseList } from './license-list';

test('assets/licenses.json matches the output of `npm run generate:licenses`', () => {
  expect(committedLicenseList).toEqual(createLicenseList());
});

test('takes the copyright line from the licence file of a package', () => {
  expect(createLicenseList().packages).toContainEqual({
    name: 'react',
    license: 'MIT',
    copyright: 'Copyright (c) Meta Platforms, Inc. and affiliates.',
  });
});
