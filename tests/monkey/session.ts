import { screen } from '@testing-library/react-native';

import type { Scenario } from '@/dev/scenarios/scenarios';
import type { Editor } from '@/features/workshop/editor/create-editor';
import * as editorModule from '@/features/workshop/editor/open-editor';
import { renderApp } from '@/tests/support/render-app';

import type { ActiveGesture } from './gestures';
import { getPathname } from './read-screen';

export interface StartState extends Partial<Scenario> {
  scenarioName: string;
}

export interface Tap {
  label: string;
  /** The headings that had been on screen for long enough to be read. */
  seenHeadings: string[];
}

export type Session = Awaited<ReturnType<typeof startSession>>;

export async function startSession({ scenarioName, ...overrides }: StartState) {
  const { openEditor } = editorModule;
  const editors: Editor[] = [];
  const openEditorSpy = jest
    .spyOn(editorModule, 'openEditor')
    .mockImplementation((...parameters) => {
      const editor = openEditor(...parameters);
      editors.push(editor);
      return editor;
    });
  const app = await renderApp(scenarioName, overrides);

  return {
    ...app,
    actionLog: [] as string[],
    /** The taps of the current action. */
    taps: [] as Tap[],
    tapCounts: new Map<string, number>(),
    hasStorageFault: false,
    /** The gestures in progress. They last across other actions. */
    activeGestures: [] as ActiveGesture[],
    /** Every editor that the Workshop has opened, oldest first. */
    editors,
    stopSession: () => openEditorSpy.mockRestore(),
  };
}

export function logAction(session: Session, description: string) {
  session.actionLog.push(`${session.actionLog.length + 1}. ${getPathname()}: ${description}`);
}

export function getOpenEditor({ editors }: Session) {
  const isEditorShown = screen.queryByTestId('workshop-canvas') !== null;
  return isEditorShown ? editors.at(-1) : undefined;
}
