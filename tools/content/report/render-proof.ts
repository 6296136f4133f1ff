import { findById } from '@/domain/content';
import { getLocalizedText, type Language } from '@/domain/language';

import type { PlaqueSculpture, SourceQuiz } from '../source/content-source';
import { html, type Html } from './html';
import type { ObjectProof, Proof } from './load-proof';
import { renderPhotoPicker, renderPlanPicker } from './render-picker';
import {
  renderFigure,
  renderImage,
  renderRowReference,
  renderText,
  renderTranslations,
  type ReportSection,
} from './report-elements';

const MUSEUM_TEXT_KEYS = {
  name: 'name',
  about: 'about',
  artistName: 'artist_name',
  artistAbout: 'artist_about',
  imprint: 'imprint',
  accessibility: 'accessibility',
} as const;

function renderHintCard({ object, silhouette, closeUp }: ObjectProof, proof: Proof): Html {
  const sculpture = findById(proof.source.sculptures, object.sculptureId);
  const photo = (sculpture && proof.photos.get(sculpture)) ?? null;
  const renderHint = (language: Language): Html =>
    html`${renderText(getLocalizedText(object, 'hint', language), 'riddle')}
    ${renderText(getLocalizedText(object, 'clue', language))}
    ${renderText(sculpture ? getLocalizedText(sculpture, 'room', language) : '', 'chip')}`;
  return html`<li class="card proof">
    ${renderPhotoPicker(photo, sculpture?.altTextEn ?? '', object.photoRegion)}
    <div>
      <h3>${object.nameEn || object.id}</h3>
      ${renderRowReference(object.location, sculpture ? `hidden in ${sculpture.titleEn}` : '')}
      <div class="figures">
        ${
          closeUp
            ? renderFigure(closeUp, 'Close-up', 'large')
            : renderFigure(photo, 'No close-up yet: the whole photo', 'large')
        }
        ${renderFigure(silhouette, 'Outline', 'large outline')}
      </div>
      ${renderTranslations(renderHint)}
    </div>
  </li>`;
}

function renderObjectCard(proof: ObjectProof): Html {
  const { object, image, surfacePreview, upPreviews } = proof;
  const size = object.sizeM ? `${Math.round(object.sizeM * 1000) / 10} cm` : '';
  return html`<li class="card">
    <div class="side-by-side">
      ${renderFigure(image, object.texturePath ? 'With its texture' : 'In its own colours')}
      ${renderFigure(surfacePreview, 'With a surface')}
    </div>
    <h3><span lang="de">${object.nameDe}</span> · ${object.nameEn}</h3>
    ${renderRowReference(object.location, size, object.finish)}
    <div class="up-choices">
      ${upPreviews.map(({ upSide, image: preview }) =>
        image
          ? renderFigure(preview, upSide, upSide === object.orientation.upSide ? 'current' : '')
          : html``,
      )}
    </div>
  </li>`;
}

function renderQuiz(quiz: SourceQuiz, language: Language): Html {
  const answers = quiz.answers.map((answer, index) =>
    index === quiz.correctIndex
      ? html`<li class="passed">${answer[language]} <small lang="en">Correct</small></li>`
      : html`<li>${answer[language]}</li>`,
  );
  return html`<div class="quiz">
    <strong>${getLocalizedText(quiz, 'question', language)}</strong>
    <ol>
      ${answers}
    </ol>
    ${renderText(getLocalizedText(quiz, 'explanation', language))}
  </div>`;
}

function renderSculptureCard(sculpture: PlaqueSculpture, { source, photos }: Proof): Html {
  const quiz = source.quizzes.find(({ sculptureId }) => sculptureId === sculpture.id);
  const shapes = sculpture.shapeIds.flatMap((id) => findById(source.objects, id) ?? []);
  const renderLabel = (language: Language): Html => {
    const getText = (field: 'title' | 'date' | 'material' | 'room' | 'altText'): string =>
      getLocalizedText(sculpture, field, language);
    const details = [getText('date'), getText('material'), sculpture.dimensions, getText('room')];
    const shapeNames = shapes.map((shape) => getLocalizedText(shape, 'name', language));
    return html`<h3>${getText('title')}</h3>
      ${renderText(details.filter(Boolean).join(' · '), 'caption')}
      ${sculpture.facts.map((fact) => renderText(getLocalizedText(fact, 'text', language)))}
      ${shapeNames.map((name) => renderText(name, 'chip'))}
      ${renderText(getText('altText') && `Screen reader: ${getText('altText')}`, 'caption')}
      ${quiz ? renderQuiz(quiz, language) : ''}`;
  };
  const status = sculpture.isOnDisplay ? `code ${sculpture.plaqueCode}` : 'not on display';
  return html`<li class="card proof">
    <div>
      ${renderPhotoPicker(photos.get(sculpture) ?? null, sculpture.altTextEn)}
      ${renderText(sculpture.photoCredit, 'caption')}
      ${renderRowReference(sculpture.location, sculpture.id, status)}
    </div>
    ${renderTranslations(renderLabel)}
  </li>`;
}

function renderPlanCards({ plans, source }: Proof): Html[] {
  return plans.flatMap(({ name, path, image }) => {
    const rooms = source.rooms.filter(({ plan }) => plan?.imagePath === path);
    return image
      ? html`<li class="card">
          <h3>${name}</h3>
          ${renderPlanPicker(image, name, rooms)}
        </li>`
      : [];
  });
}

function renderMuseumCard({ source: { museum }, logo, artistPhoto }: Proof): Html {
  const fields = Object.keys(MUSEUM_TEXT_KEYS) as (keyof typeof MUSEUM_TEXT_KEYS)[];
  const renderTexts = (language: Language): Html =>
    html`${fields
      .filter((field) => getLocalizedText(museum, field, language))
      .map(
        (field) =>
          html`<p class="caption">${MUSEUM_TEXT_KEYS[field]}</p>
            ${renderText(getLocalizedText(museum, field, language))}`,
      )}`;
  return html`<li class="card proof">
    <div>
      ${logo ? renderImage(logo, 'Logo', 'logo') : renderText('No logo', 'caption')}
      ${artistPhoto ? renderImage(artistPhoto, 'The artist') : renderText('No photo of the artist', 'caption')}
    </div>
    ${renderTranslations(renderTexts)}
  </li>`;
}

export function createProofSections(proof: Proof): ReportSection[] {
  return [
    {
      id: 'hints',
      title: 'Hints',
      introduction:
        'Click the object in a photo, or drag outwards from its centre, and type the numbers into the objects sheet.',
      listClass: 'stack',
      items: proof.objects.map((object) => renderHintCard(object, proof)),
    },
    {
      id: 'objects',
      title: 'Objects',
      introduction:
        'If one lies on its side, enter the word under its upright picture in the column "up".',
      listClass: 'grid markers',
      items: proof.objects.map(renderObjectCard),
    },
    {
      id: 'surfaces',
      title: 'Surfaces',
      introduction: 'Visitors can give these to any object.',
      listClass: 'card grid swatches',
      items: proof.surfaces.map(
        ({ surface, swatch }) =>
          html`<li>${renderFigure(swatch, `${surface.nameDe} · ${surface.nameEn}`)}</li>`,
      ),
    },
    {
      id: 'sculptures',
      title: 'Sculptures and quizzes',
      introduction: 'These photos also give the numbers for a close-up.',
      listClass: 'stack',
      items: proof.source.sculptures.map((sculpture) => renderSculptureCard(sculpture, proof)),
    },
    {
      id: 'plans',
      title: 'Floor plans',
      introduction:
        'Drag across a room, or click two opposite corners, and type the numbers into the rooms sheet.',
      listClass: 'grid pairs',
      items: renderPlanCards(proof),
    },
    {
      id: 'museum',
      title: 'Museum',
      introduction: 'The texts of the museum sheet, by key.',
      listClass: 'stack',
      items: [renderMuseumCard(proof)],
    },
  ];
}
