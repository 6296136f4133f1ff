import { Color } from 'three';

import { colorTokens, gradients } from './colors';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_CONTROL_CONTRAST = 3;

// Color converts sRGB to the linear values that WCAG's luminance formula takes.
function getLuminance(hexColor: string) {
  const { r, g, b } = new Color(hexColor);
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

function getContrastRatio(foreground: string, background: string) {
  const luminances = [getLuminance(foreground), getLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function blendOverWhite(hexColorWithAlpha: string) {
  const [red, green, blue, alpha] = Buffer.from(hexColorWithAlpha.slice(1), 'hex');
  const channels = [red, green, blue].map((channel) =>
    Math.round((channel * alpha) / 255 + 255 - alpha),
  );
  return `rgb(${channels.join(',')})`;
}

const { page, card, control, tile, goldBackground, errorBackground, successBackground } =
  colorTokens;
const LIGHT_BACKGROUNDS = [page, card, control, tile, goldBackground, ...gradients.stage];
const DARK_BACKGROUNDS = [
  colorTokens.text,
  blendOverWhite(colorTokens.cameraPanel),
  ...gradients.presentation,
];

test.each([
  ['text', [...LIGHT_BACKGROUNDS, ...gradients.gold, errorBackground, successBackground]],
  ['textSecondary', LIGHT_BACKGROUNDS],
  ['overline', LIGHT_BACKGROUNDS],
  ['error', [page, card, control, tile, errorBackground]],
  ['success', [page, card, tile, successBackground]],
  ['textOnDark', [...DARK_BACKGROUNDS, ...gradients.primary, colorTokens.error]],
  ['goldLight', DARK_BACKGROUNDS],
] as const)('%s has text contrast on each of its backgrounds', (token, backgrounds) => {
  const ratios = backgrounds.map((background) => getContrastRatio(colorTokens[token], background));

  expect(Math.min(...ratios)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});

test('inputBorder has control contrast on the page', () => {
  expect(getContrastRatio(colorTokens.inputBorder, page)).toBeGreaterThanOrEqual(
    MIN_CONTROL_CONTRAST,
  );
});

test('silhouette has graphic contrast on each light background', () => {
  const ratios = LIGHT_BACKGROUNDS.map((background) =>
    getContrastRatio(colorTokens.silhouette, background),
  );

  expect(Math.min(...ratios)).toBeGreaterThanOrEqual(MIN_CONTROL_CONTRAST);
});
