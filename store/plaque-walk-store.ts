import { createStore, type StoreApi } from 'zustand/vanilla';

/** The staff's scans. They are no visitor's progress, and last until the app is closed. */
export interface PlaqueWalkState {
  /** The latest time of each recognised plaque, by sculpture id. Null when it was not timed. */
  recognitionMsById: Record<string, number | null | undefined>;
  latestSculptureId: string | null;
  /** A null `recognitionMs` keeps an earlier time. */
  recordPlaque: (sculptureId: string, recognitionMs: number | null) => void;
  clearWalk: () => void;
}

export function createPlaqueWalkStore(): StoreApi<PlaqueWalkState> {
  return createStore<PlaqueWalkState>((set, _get, store) => ({
    recognitionMsById: {},
    latestSculptureId: null,
    recordPlaque: (sculptureId, recognitionMs) =>
      set(({ recognitionMsById }) => ({
        recognitionMsById: {
          ...recognitionMsById,
          [sculptureId]: recognitionMs ?? recognitionMsById[sculptureId] ?? null,
        },
        latestSculptureId: sculptureId,
      })),
    clearWalk: () => set(store.getInitialState()),
  }));
}
