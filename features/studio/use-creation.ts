import { useCreationsStore } from '@/context/stores-context';
import { findById } from '@/domain/content';
import type { Creation } from '@/domain/creation';

export function useCreation(creationId: string): Creation | undefined {
  return useCreationsStore((state) => findById(state.creations, creationId));
}
