import type { Point } from '../markers/homography';
import { MIN_MARKER_SCORE } from '../markers/marker-analysis';
import type { AnalyzedMarker, ConfusablePair } from '../markers/marker-confusion';
import { html, type Html } from './html';
import { renderBadge, type ReportSection } from './report-elements';

export interface ReportMarker extends AnalyzedMarker {
  title: string;
  /** The bundled JPEG. */
  image: Buffer;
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

export function createMarkerSections(
  markers: ReportMarker[],
  confusablePairs: ConfusablePair[],
): ReportSection[] {
  const markersByScore = [...markers].sort((a, b) => a.analysis.score - b.analysis.score);
  return [
    {
      id: 'confusable-markers',
      title: 'Markers that can be confused',
      introduction:
        'A phone could mistake one for the other and show the wrong sculpture. The dots mark the ' +
        'details that both pictures share.',
      listClass: 'grid pairs',
      items: confusablePairs.map((pair) => renderPairCard(pair, markers)),
    },
    {
      id: 'markers',
      title: 'Markers',
      introduction:
        'The weakest come first. Each dot is a detail that a simulated camera found again at an angle and in dim light. ' +
        `Many dots, spread widely, give a high score. A marker needs ${MIN_MARKER_SCORE} of 100.`,
      listClass: 'grid markers',
      items: markersByScore.map(renderMarkerCard),
    },
  ];
}
