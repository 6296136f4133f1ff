import { renderReport, type Report, type ReportMarker } from './render-report';

function buildMarker(title: string, score: number): ReportMarker {
  const size = { widthPx: 320, heightPx: 320 };
  return {
    sculptureId: title,
    title,
    image: Buffer.from('image'),
    analysis: {
      ...size,
      score,
      analysisSize: size,
      featurePoints: [],
      featureDescriptors: [],
      stablePoints: [[12, 34]],
    },
  };
}

function renderPage(overrides: Partial<Report>): string {
  return renderReport({ problems: [], markers: [], confusablePairs: [], ...overrides });
}

function getVisibleText(page: string): string {
  return page.slice(page.indexOf('<body>')).replace(/(<[^>]*>|\s)+/g, ' ');
}

test('says so when there is no problem', () => {
  expect(getVisibleText(renderPage({}))).toContain('No problems found');
});

test('shows a problem with its location and remedy', () => {
  const problem = {
    file: 'objects.csv',
    row: 3,
    column: 'id',
    message: 'Empty.',
    remedy: 'Fill it.',
  };

  expect(getVisibleText(renderPage({ problems: [problem] }))).toContain(
    'objects.csv, row 3, column id Empty. Fill it.',
  );
});

test('lists the weakest marker first, with each verdict in words', () => {
  const page = renderPage({ markers: [buildMarker('Owl', 75), buildMarker('King', 74)] });

  expect(getVisibleText(page)).toMatch(/King 74 · Too weak .*Owl 75 · Good/);
});

test('draws the stable points in the feature map', () => {
  expect(renderPage({ markers: [buildMarker('Owl', 90)] })).toContain('d="M12 34h0"');
});

test('shows the two markers of a confusable pair together', () => {
  const page = renderPage({
    markers: ['Owl', 'Fish', 'King'].map((title) => buildMarker(title, 90)),
    confusablePairs: [
      {
        firstSculptureId: 'Owl',
        secondSculptureId: 'King',
        sharedCellCount: 40,
        sharedFeatures: [],
      },
    ],
  });

  expect(getVisibleText(page)).toContain('Owl Owl King King The same in 40 places');
});

test("escapes the editor's text", () => {
  const text = '"><script>alert(1)</script>';

  const page = renderPage({
    problems: [{ file: text, column: text, message: text, remedy: text }],
    markers: [buildMarker(text, 90)],
  });

  expect(page).not.toContain('<script');
});

test('refers to nothing outside the page', () => {
  const page = renderPage({ markers: [buildMarker('Owl', 90)] });

  expect(page.match(/(href="|src="|url\()(?!data:|#)/g)).toBeNull();
});
