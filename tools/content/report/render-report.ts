import type { Point } from '../markers/homography';
import { MIN_MARKER_SCORE } from '../markers/marker-analysis';
import type { AnalyzedMarker, ConfusablePair } from '../markers/marker-confusion';
import { formatLocation, type Problem } from '../problem';
import { html, type Html } from './html';
import { renderStyleElement } from './report-styles';

export interface ReportMarker extends AnalyzedMarker {
  title: string;
  /** The bundled JPEG. */
  image: Buffer;
}

export interface Report {
  problems: Problem[];
  markers: ReportMarker[];
  confusablePairs: ConfusablePair[];
}

// A sculpture id may hold any character; an element id in a URL fragment may not.
function getImageElementId({ sculptureId }: ReportMarker): string {
  return `marker-${Buffer.from(sculptureId).toString('hex')}`;
}

function getViewBox({ analysis: { analysisSize } }: ReportMarker): string {
  return `0 0 ${analysisSize.widthPx} ${analysisSize.heightPx}`;
}

/** Embeds the image, once for each marker. Feature maps refer to it by id. */
function renderMarkerImage(marker: ReportMarker): Html {
  return html`<svg class="picture" viewBox="${getViewBox(marker)}" role="img" aria-label="Marker">
    <image
      id="${getImageElementId(marker)}"
      width="100%"
      height="100%"
      href="data:image/jpeg;base64,${marker.image.toString('base64')}"
    />
  </svg>`;
}

function renderFeatureMap(marker: ReportMarker, points: Point[]): Html {
  return html`<svg
    class="picture feature-map"
    viewBox="${getViewBox(marker)}"
    role="img"
    aria-label="Feature map with ${points.length} dots"
  >
    <use href="#${getImageElementId(marker)}" />
    <path d="${points.map(([x, y]) => `M${x} ${y}h0`).join('')}" />
  </svg>`;
}

function renderMarkerName({ title, sculptureId }: ReportMarker): Html {
  return html`<div>
    <h3>${title}</h3>
    <p class="caption">${sculptureId}</p>
  </div>`;
}

function renderBadge(hasPassed: boolean, text: string): Html {
  return html`<p class="badge ${hasPassed ? 'passed' : 'failed'}">${text}</p>`;
}

function renderSummary({ problems, markers, confusablePairs }: Report): Html {
  const hasPassed = problems.length === 0;
  const counts = {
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

function renderProblem(problem: Problem): Html {
  return html`<li>
    <p class="overline">${formatLocation(problem)}</p>
    <p><strong>${problem.message}</strong></p>
    <p>${problem.remedy}</p>
  </li>`;
}

function renderPairCard(pair: ConfusablePair, markers: ReportMarker[]): Html {
  const pointsBySculptureId = new Map([
    [pair.firstSculptureId, pair.sharedFeatures.map((match) => match.firstPoint)],
    [pair.secondSculptureId, pair.sharedFeatures.map((match) => match.secondPoint)],
  ]);
  const sides = markers.flatMap((marker) => {
    const points = pointsBySculptureId.get(marker.sculptureId);
    return points
      ? [html`<div>${renderFeatureMap(marker, points)}${renderMarkerName(marker)}</div>`]
      : [];
  });
  return html`<li class="card">
    <div class="side-by-side">${sides}</div>
    ${renderBadge(false, `The same in ${pair.sharedCellCount} places`)}
  </li>`;
}

function renderMarkerCard(marker: ReportMarker): Html {
  const { score, stablePoints } = marker.analysis;
  const hasPassed = score >= MIN_MARKER_SCORE;
  return html`<li class="card">
    <div class="side-by-side">
      ${renderMarkerImage(marker)}${renderFeatureMap(marker, stablePoints)}
    </div>
    <div class="marker-label">
      ${renderMarkerName(marker)}
      ${renderBadge(hasPassed, `${score} · ${hasPassed ? 'Good' : 'Too weak'}`)}
    </div>
  </li>`;
}

/** Renders nothing for an empty list. */
function renderSection(
  title: string,
  introduction: string,
  listClass: string,
  items: Html[],
): Html {
  if (items.length === 0) {
    return html``;
  }
  return html`<section>
    <h2>${title}</h2>
    <p>${introduction}</p>
    <ul class="${listClass}">
      ${items}
    </ul>
  </section>`;
}

/** Returns one HTML page that embeds its fonts and images and runs no script. */
export function renderReport(report: Report): string {
  const { problems, markers, confusablePairs } = report;
  const markersByScore = [...markers].sort((a, b) => a.analysis.score - b.analysis.score);
  const sections = [
    renderSection(
      'Problems',
      'Fix these in your files, then run the check again.',
      'card problems',
      problems.map(renderProblem),
    ),
    renderSection(
      'Markers that can be confused',
      'A phone could mistake one for the other and show the wrong sculpture. The dots mark the ' +
        'details that both pictures share.',
      'grid pairs',
      confusablePairs.map((pair) => renderPairCard(pair, markers)),
    ),
    renderSection(
      'All markers, weakest first',
      'Each dot is a detail that a simulated camera found again at an angle and in dim light. ' +
        `Many dots, spread widely, give a high score. A marker needs ${MIN_MARKER_SCORE} of 100.`,
      'grid markers',
      markersByScore.map(renderMarkerCard),
    ),
  ];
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
        <main>${renderSummary(report)}${sections}</main>
      </body>
    </html>`.markup;
}
