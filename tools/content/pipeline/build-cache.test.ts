import { createTestDirectory, writeTestFile } from '../testing/test-files';
import { BuildCache } from './build-cache';

async function countRuns(...calls: { inputText: string; parameters?: number }[]) {
  const cacheDirectory = createTestDirectory();
  const run = jest.fn(async () => 'result');
  for (const { inputText, parameters } of calls) {
    const inputPaths = [writeTestFile('input', inputText)];
    await new BuildCache(cacheDirectory).getResult({ name: 'step', inputPaths, parameters, run });
  }
  return run.mock.calls.length;
}

test('reuses the result for equal contents at another path', async () => {
  expect(await countRuns({ inputText: 'a' }, { inputText: 'a' })).toBe(1);
});

test('runs again when an input changes', async () => {
  expect(await countRuns({ inputText: 'a' }, { inputText: 'b' })).toBe(2);
});

test('runs again when the parameters change', async () => {
  expect(
    await countRuns({ inputText: 'a', parameters: 1 }, { inputText: 'a', parameters: 2 }),
  ).toBe(2);
});
