import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { DisplayStore } from './canvas/display-store';
import type { Editor } from './editor/create-editor';
import type { EditorState } from './editor/editor-state';

export interface Workshop {
  editor: Editor;
  displayStore: DisplayStore;
}

export const WorkshopContext = createContext<Workshop | null>(null);

export function useWorkshop(): Workshop {
  const workshop = use(WorkshopContext);
  if (!workshop) {
    throw new Error('useWorkshop requires a WorkshopContext ancestor');
  }
  return workshop;
}

export function useEditor(): Editor {
  return useWorkshop().editor;
}

export function useEditorState<Value>(selector: (state: EditorState) => Value): Value {
  return useStore(useEditor(), selector);
}
