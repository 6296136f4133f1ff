import { bundledContent } from './bundled-content';

test('resolves every asset path of content.json to a bundled asset', () => {
  const { sculptures, objects, surfaces, rooms, museum } = bundledContent;
  const plans = rooms.flatMap(({ plan }) => plan ?? []);
  const values = [...sculptures, ...objects, ...surfaces, ...plans, museum].flatMap(Object.values);

  expect(values).not.toContain(undefined);
  expect(values.filter((value) => /^[\w-]+\/\w+\.(webp|jpg|glb)$/.test(value))).toEqual([]);
});
