import type { ReportMarker } from './render-markers';
import { renderReport, type Report } from './render-report';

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
  return renderReport({
    problems: [],
    markers: [],
    confusablePairs: [],
    proof: null,
    ...overrides,
  });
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

test('states problems of one kind once, with their count and rows', () => {
  const problems = ['fact_1_de', 'fact_2_en', 'photo'].map((column, index) => ({
    file: 'sculptures.csv',
    row: index + 2,
    column,
    message: 'The cell is empty.',
    remedy: 'Fill it in.',
  }));

  const text = getVisibleText(renderPage({ problems }));

  expect(text).toContain(
    '2 sculptures.csv, column fact_1_de, fact_2_en The cell is empty. Fill it in. ' +
      'sculptures.csv, row 2, column fact_1_de sculptures.csv, row 3, column fact_2_en 1 ',
  );
});

test('keeps the values of each problem in a group', () => {
  const problems = ['owl.jpg', 'king.jpg'].map((name) => ({
    file: 'sculptures.csv',
    message: `There is no file "${name}".`,
    remedy: 'Copy it.',
  }));

  const text = getVisibleText(renderPage({ problems }));

  expect(text).toMatch(/ 2 sculptures\.csv .*king\.jpg/);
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

  expect(page).not.toContain('<script>alert');
});

test('refers to nothing outside the page', () => {
  const page = renderPage({ markers: [buildMarker('Owl', 90)] });

  expect(page.match(/(href="|src="|url\()(?!data:|#)/g)).toBeNull();
});
