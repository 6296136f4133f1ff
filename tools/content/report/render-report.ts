import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { MIN_MARKER_SCORE } from '../markers/marker-analysis';
import type { ConfusablePair } from '../markers/marker-confusion';
import type { Problem } from '../problem';
import { html, type Html } from './html';
import type { Proof } from './load-proof';
import { createMarkerSections, type ReportMarker } from './render-markers';
import { createProblemSection } from './render-problems';
import { createProofSections } from './render-proof';
import { renderBadge, type ReportSection } from './report-elements';
import { renderStyleElement } from './report-styles';

export interface Report {
  problems: Problem[];
  markers: ReportMarker[];
  confusablePairs: ConfusablePair[];
  /** Null when the check ended before it had read the source. */
  proof: Proof | null;
}

function renderSummary({ problems, markers, confusablePairs, proof }: Report): Html {
  const hasPassed = problems.length === 0;
  const counts = {
    Sculptures: proof?.source.sculptures.length ?? 0,
    'Markers checked': markers.length,
    'Too weak': markers.filter(({ analysis }) => analysis.score < MIN_MARKER_SCORE).length,
    'Pairs that can be confused': confusablePairs.length,
  };
  const problemNoun = problems.length === 1 ? 'problem' : 'problems';
  return html`<div class="card summary">
    ${renderBadge(hasPassed, hasPassed ? 'Ready to build' : 'Not ready yet')}
    <h1>${hasPassed ? 'No problems found' : `${problems.length} ${problemNoun} to fix`}</h1>
    <dl>
      ${Object.entries(counts).map(
        ([label, count]) =>
          html`<div>
            <dt class="caption">${label}</dt>
            <dd>${count}</dd>
          </div>`,
      )}
    </dl>
  </div>`;
}

function renderSection({ id, title, introduction, listClass, items }: ReportSection): Html {
  return html`<section id="${id}">
    <h2>${title}</h2>
    <p>${introduction}</p>
    <ul class="${listClass}">
      ${items}
    </ul>
  </section>`;
}

function renderScriptElement(): Html {
  const script = readFileSync(join(__dirname, 'picker-script.js'), 'utf8');
  return { markup: `<script type="module">${script}</script>` };
}

/** Returns one HTML page that embeds its fonts, images and script. */
export function renderReport(report: Report): string {
  const { problems, markers, confusablePairs, proof } = report;
  const sections = [
    createProblemSection(problems),
    ...(proof ? createProofSections(proof) : []),
    ...createMarkerSections(markers, confusablePairs),
  ].filter(({ items }) => items.length > 0);
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Findling content check</title>
        ${renderStyleElement()}
      </head>
      <body>
        <header>
          <p class="wordmark">Findling</p>
          <p class="overline">Content check</p>
        </header>
        ${renderSummary(report)}
        <nav>${sections.map(({ id, title }) => html`<a href="#${id}">${title}</a>`)}</nav>
        <main>${sections.map(renderSection)}</main>
        ${renderScriptElement()}
      </body>
    </html>`.markup;
}
