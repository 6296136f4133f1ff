import { bundledContent } from './bundled-content';

test('resolves every asset path of content.json to a bundled asset', () => {
  const { sculptures, objects, surfaces } = bundledContent;
  const values = [...sculptures, ...objects, ...surfaces].flatMap(Object.values);

  expect(values).not.toContain(undefined);
  expect(values.filter((value) => /^\w+\/\w+\.(webp|jpg|glb)$/.test(value))).toEqual([]);
});
