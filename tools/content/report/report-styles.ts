import { readFileSync } from 'node:fs';

import { colorTokens, shadows } from '@/constants/colors';
import { radii } from '@/constants/layout';

import { FONT_PATHS } from '../print/font-paths';
import type { Html } from './html';

function renderFontFace(family: string, weight: number, fontPath: string): string {
  const source = `url(data:font/ttf;base64,${readFileSync(fontPath, 'base64')})`;
  return `@font-face { font-family: '${family}'; font-weight: ${weight}; src: ${source}; }`;
}

const RULES = `
* { box-sizing: border-box; margin: 0; padding: 0; }
body {
  max-width: 1180px; margin: 0 auto; padding: 24px 20px 64px;
  background: ${colorTokens.page}; color: ${colorTokens.text};
  font: 400 16px/24px 'Mona Sans', sans-serif; overflow-wrap: anywhere;
}
h1 { font-size: 28px; line-height: 34px; font-weight: 700; }
h2 { font-size: 20px; line-height: 26px; font-weight: 600; margin-top: 40px; }
h3 { font-size: 17px; line-height: 22px; font-weight: 600; }
strong { font-weight: 600; }
ul { list-style: none; }
header { display: flex; align-items: baseline; justify-content: space-between; gap: 16px; }
section > p { max-width: 760px; margin-top: 4px; color: ${colorTokens.textSecondary}; }
section > ul { margin-top: 16px; }

.wordmark { font: 400 34px/56px 'Galada'; }
.overline { color: ${colorTokens.overline}; font-size: 13px; line-height: 18px; font-weight: 600; }
.caption { color: ${colorTokens.textSecondary}; font-size: 13px; line-height: 18px; }
.card {
  padding: 16px; border-radius: ${radii.large}px; break-inside: avoid;
  background: ${colorTokens.card}; box-shadow: ${shadows.card};
}
.passed { color: ${colorTokens.success}; background: ${colorTokens.successBackground}; }
.failed { color: ${colorTokens.error}; background: ${colorTokens.errorBackground}; }
.badge {
  display: inline-block; flex: none; padding: 5px 12px; border-radius: ${radii.pill}px;
  font-size: 13px; line-height: 18px; font-weight: 600;
}

.summary { display: grid; gap: 12px; justify-items: start; margin-top: 12px; padding: 24px; }
.summary dl { display: flex; flex-wrap: wrap; gap: 12px 40px; }
.summary dd { font-size: 28px; line-height: 34px; font-weight: 700; }
.problems { padding: 4px 24px; }
.problems > li { padding: 16px 0; }
.problems > li + li { border-top: 1px solid ${colorTokens.border}; }
.problem-heading { display: flex; align-items: start; gap: 16px; }
.problem-heading .badge { min-width: 48px; text-align: center; }
.problem-heading .overline, .problem-heading strong { display: block; }
summary { cursor: pointer; }
summary::after { content: 'Show rows'; flex: none; margin-left: auto; font-size: 13px; font-weight: 600; text-decoration: underline; }
[open] > summary::after { content: 'Hide rows'; }
details ul { margin: 8px 0 0 64px; font-size: 14px; }

nav { position: sticky; top: 0; z-index: 1; display: flex; gap: 8px; margin-top: 12px; padding: 12px 0; overflow-x: auto; background: ${colorTokens.page}; }
nav a, .chip { padding: 6px 14px; border-radius: ${radii.pill}px; background: ${colorTokens.control}; color: inherit; font-size: 14px; font-weight: 600; text-decoration: none; }
nav a { flex: none; }
nav a:hover { background: ${colorTokens.highlight}; }
section { scroll-margin-top: 72px; }

img { display: block; width: 100%; border-radius: ${radii.small}px; }
.logo { margin-bottom: 16px; border-radius: 0; }
.tile { aspect-ratio: 1; object-fit: contain; border-radius: ${radii.small}px; background: ${colorTokens.tile}; }
.missing { display: grid; place-items: center; text-align: center; }
figcaption { margin-top: 4px; text-align: center; }
.stack { display: grid; gap: 16px; }
.proof { display: grid; grid-template-columns: 300px minmax(0, 1fr); gap: 24px; align-items: start; }
.translations { display: grid; grid-template-columns: 1fr 1fr; gap: 24px; }
.translations > div > * + * { margin-top: 8px; }
.text { white-space: pre-line; }
.riddle { font-size: 18px; font-weight: 600; }
.chip { display: inline-block; margin-right: 6px; padding: 2px 12px; }
.figures { display: flex; gap: 12px; margin: 12px 0; }
.large { width: 180px; }
.outline img { background: none; opacity: 0.5; }
.up-choices { display: grid; grid-template-columns: repeat(6, 1fr); gap: 6px; margin-top: 12px; }
.current img { outline: 2px solid ${colorTokens.gold}; }
.current figcaption { color: ${colorTokens.text}; font-weight: 600; }
.quiz { padding: 16px; border-radius: ${radii.small}px; background: ${colorTokens.tile}; }
.quiz ol { display: grid; gap: 6px; margin: 8px 0; list-style: none; }
.quiz li { display: flex; justify-content: space-between; gap: 12px; padding: 6px 12px; border-radius: ${radii.small}px; }
.quiz li:not(.passed) { background: ${colorTokens.card}; }
.quiz small { flex: none; font-weight: 600; }

.picker-area { position: relative; overflow: hidden; border-radius: ${radii.small}px; cursor: crosshair; touch-action: pan-y; user-select: none; }
.selection { position: absolute; outline: 3px solid ${colorTokens.gold}; }
.circle { aspect-ratio: 1; border-radius: 50%; translate: -50% -50%; }
.room { position: absolute; display: grid; place-content: center; outline: 1px dashed ${colorTokens.overline}; font-size: 13px; line-height: 18px; font-weight: 600; text-align: center; }
output { display: flex; flex-wrap: wrap; gap: 0 12px; min-height: 32px; padding: 4px 0; font-size: 13px; }
output strong { font-size: 17px; user-select: all; }

@media (max-width: 860px) { .proof, .translations { grid-template-columns: minmax(0, 1fr); } }

.grid { display: grid; gap: 16px; grid-template-columns: repeat(auto-fill, minmax(min(100%, var(--column-width)), 1fr)); }
.pairs { --column-width: 460px; }
.markers { --column-width: 330px; }
.swatches { --column-width: 130px; }
.side-by-side { display: grid; grid-template-columns: 1fr 1fr; gap: 12px; margin-bottom: 12px; }
.side-by-side h3 { margin-top: 12px; }
.marker-label { display: flex; align-items: start; justify-content: space-between; gap: 12px; }
.picture { display: block; width: 100%; aspect-ratio: 1; border-radius: ${radii.small}px; background: ${colorTokens.tile}; }
.feature-map { background: ${colorTokens.text}; }
.feature-map use { opacity: 0.35; }
.feature-map path { stroke: ${colorTokens.goldLight}; stroke-width: 7; stroke-linecap: round; }
`;

export function renderStyleElement(): Html {
  const fontFaces = [
    renderFontFace('Mona Sans', 400, FONT_PATHS.regular),
    renderFontFace('Mona Sans', 600, FONT_PATHS.semibold),
    renderFontFace('Mona Sans', 700, FONT_PATHS.bold),
    renderFontFace('Galada', 400, FONT_PATHS.wordmark),
  ];
  return { markup: `<style>${fontFaces.join('\n')}${RULES}</style>` };
}
