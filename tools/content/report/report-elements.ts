import { LANGUAGES, type Language } from '@/domain/language';

import { formatLocation, type ProblemLocation } from '../problem';
import { html, type Html } from './html';

/** A WebP of the package, or null where a problem keeps it from being built. */
export type ProofImage = Buffer | null;

export interface ReportSection {
  id: string;
  title: string;
  introduction: string;
  listClass: string;
  items: Html[];
}

export function renderBadge(hasPassed: boolean, text: string): Html {
  return html`<p class="badge ${hasPassed ? 'passed' : 'failed'}">${text}</p>`;
}

export function renderImage(image: ProofImage, description: string, className = ''): Html {
  if (!image) {
    return html`<div class="missing caption ${className}">No picture yet</div>`;
  }
  return html`<img
    class="${className}"
    alt="${description}"
    draggable="false"
    src="data:image/webp;base64,${image.toString('base64')}"
  />`;
}

export function renderFigure(image: ProofImage, caption: string, className = ''): Html {
  return html`<figure class="${className}">
    ${renderImage(image, '', 'tile')}
    <figcaption class="caption">${caption}</figcaption>
  </figure>`;
}

/** Names the row, so that the editor finds what to correct. */
export function renderRowReference(location: ProblemLocation, ...details: string[]): Html {
  return html`<p class="caption">
    ${[formatLocation(location), ...details].filter(Boolean).join(' · ')}
  </p>`;
}

/** One column for each language. */
export function renderTranslations(renderColumn: (language: Language) => Html): Html {
  const names: Record<Language, string> = { de: 'Deutsch', en: 'English' };
  return html`<div class="translations">
    ${LANGUAGES.map(
      (language) =>
        html`<div lang="${language}">
          <p class="overline">${names[language]}</p>
          ${renderColumn(language)}
        </div>`,
    )}
  </div>`;
}

/** Keeps the line breaks of the editor's text. Renders nothing for an empty one. */
export function renderText(text: string, className = ''): Html {
  return text ? html`<p class="text ${className}">${text}</p>` : html``;
}
