import { act, renderHook } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';

import { DependenciesContext } from '@/context/dependencies-context';

import { useLoadState } from './use-load-state';

const dependencies = { logError: jest.fn() };

function DependenciesProvider({ children }: PropsWithChildren) {
  return <DependenciesContext value={dependencies as never}>{children}</DependenciesContext>;
}

test.each([
  ['resolves', async () => ({ version: 1 })],
  ['rejects', () => Promise.reject(new Error('read failed'))],
])('keeps the latest result when a replaced load %s later', async (_outcome, settleFirstLoad) => {
  const loadFirst = () => new Promise((resolve) => setTimeout(resolve, 100)).then(settleFirstLoad);
  jest.useFakeTimers();
  const { result, rerender } = renderHook(
    (load: typeof loadFirst) => useLoadState('test.load', load),
    { initialProps: loadFirst, wrapper: DependenciesProvider },
  );

  rerender(async () => ({ version: 2 }));
  await act(() => jest.advanceTimersByTimeAsync(100));

  expect(result.current).toEqual({ status: 'ready', version: 2 });
});
