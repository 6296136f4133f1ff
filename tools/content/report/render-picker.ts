import type { PhotoRegion } from '@/domain/content';
import { getLocalizedText, LANGUAGES } from '@/domain/language';

import type { SourceRoom } from '../source/content-source';
import { html, type Html } from './html';
import { renderImage, type ProofImage } from './report-elements';

// picker-script.js makes these elements interactive.

const DEFAULT_RADIUS = 0.15;

function formatPercent(fraction: number): string {
  return `${(100 * fraction).toFixed(1)}%`;
}

function renderPicker(
  shape: 'circle' | 'rectangle',
  picture: Html,
  selection: Html,
  radius = DEFAULT_RADIUS,
): Html {
  return html`<div class="picker" data-shape="${shape}" data-radius="${100 * radius}">
    <div class="picker-area">${picture}${selection}</div>
    <output></output>
  </div>`;
}

/** A photo that gives `photo_x`, `photo_y` and `photo_radius`. It starts with `region` circled. */
export function renderPhotoPicker(
  photo: ProofImage,
  description: string,
  region: PhotoRegion | null = null,
): Html {
  if (!photo) {
    return renderImage(photo, description, 'tile');
  }
  const style = region
    ? `left: ${formatPercent(region.x)}; top: ${formatPercent(region.y)}; width: ${formatPercent(2 * region.radius)}`
    : 'display: none';
  const selection = html`<div class="selection circle" style="${style}"></div>`;
  return renderPicker('circle', renderImage(photo, description), selection, region?.radius);
}

/** A floor plan with `rooms` on it, which gives the four numbers of a room's rectangle. */
export function renderPlanPicker(image: Buffer, name: string, rooms: SourceRoom[]): Html {
  const rectangles = rooms.flatMap(({ plan, ...room }) => {
    if (!plan) {
      return [];
    }
    const [left, top, width, height] = [plan.x, plan.y, plan.width, plan.height].map(formatPercent);
    const labels = LANGUAGES.map((language) =>
      [getLocalizedText(room, 'label', language), getLocalizedText(room, 'name', language)]
        .filter(Boolean)
        .join(' · '),
    );
    return html`<div
      class="room"
      style="left: ${left}; top: ${top}; width: ${width}; height: ${height}"
    >
      ${labels.map((label) => html`<span>${label}</span>`)}
    </div>`;
  });
  return renderPicker(
    'rectangle',
    html`${renderImage(image, name)}${rectangles}`,
    html`<div class="selection" style="display: none"></div>`,
  );
}
