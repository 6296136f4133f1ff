import { Vector3 } from 'three';

import { projectPoint } from '@/domain/figure/projection';
import { createEditor, type Editor } from '@/features/workshop/editor/create-editor';
import type { EditorOptions } from '@/features/workshop/editor/editor-core';
import { getCurrentParts, getViewport } from '@/features/workshop/editor/editor-state';

import { buildTower, getTestGeometry } from './build-figure';

/** Opens the cubes "base", "middle" and "top" on the stage. "cube" and "rod" are collected. */
export function createTestEditor(overrides: Partial<EditorOptions> = {}) {
  let idCount = 0;
  const editor = createEditor({
    creationId: 'creation',
    initialParts: buildTower().parts,
    frontAzimuthRad: 0,
    screenSize: { width: 400, height: 800 },
    getGeometry: getTestGeometry,
    generateId: () => `id-${++idCount}`,
    getCollectedObjectIds: () => ['cube', 'rod'],
    isCreationFinished: () => false,
    saveParts: () => undefined,
    saveFrontAzimuth: () => undefined,
    ...overrides,
  });
  editor.updateLayout({ figureArea: { left: 0, top: 100, right: 400, bottom: 650 } });
  return editor;
}

export function getCommittedParts(editor: Editor) {
  return editor.getState().history.present;
}

export function getShownParts(editor: Editor) {
  return getCurrentParts(editor.getState());
}

export function getPartScreenPoint(editor: Editor, partId: string) {
  const { position } = getShownParts(editor).find(({ id }) => id === partId)!;
  return projectPoint(getViewport(editor.getState())!, new Vector3(...position))!;
}
