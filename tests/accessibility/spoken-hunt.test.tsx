import { act, fireEvent, screen } from '@testing-library/react-native';

import { getById } from '@/domain/content';
import { getSculptureFacts } from '@/domain/sculpture-facts';
import { ending, facts, hunt, onboarding, readAloud, tutorial } from '@/locales/en';
import { openHunt } from '@/tests/support/hunt';
import { advanceTime, pressButton } from '@/tests/support/render-app';
import { testContent } from '@/tests/support/test-content';
import { tapObject } from '@/tests/support/visit';

const { objects, sculptures, quizzes } = testContent;
const SEARCH_CARDS = ['artist', 'hint', 'scan', 'collect'] as const;

test('speaks everything that a player needs during a whole hunt', async () => {
  const { speech, scanSculpture, arControls } = await openHunt('first_launch', {
    url: '/',
    cameraStatus: 'granted',
  });

  /** Listens until the speech ends, and expects each of `texts` since the last call. */
  async function expectSpoken(...texts: string[]) {
    do {
      await advanceTime(1000);
    } while (speech.getCurrentText() !== null);
    const transcript = speech.spokenTexts.splice(0).join(' ');
    texts.forEach((text) => expect(transcript).toContain(text));
  }

  fireEvent.press(screen.getByRole('switch', { name: readAloud.toggle }));
  await expectSpoken(onboarding.introduction);
  await pressButton('Let’s go');
  for (const cardName of SEARCH_CARDS) {
    await expectSpoken(tutorial.cards[cardName].title, tutorial.cards[cardName].text);
    await pressButton(cardName === 'collect' ? 'Done' : 'Next');
  }
  await pressButton('Hunt');

  for (const object of objects) {
    const sculpture = getById(sculptures, object.sculptureId);
    const quiz = getById(quizzes, sculpture.quizId!);
    const answers = quiz.answers.map(({ en }) => en);
    const pressAnswer = (index: number) => fireEvent.press(screen.getByText(answers[index]));
    const toasts = object === objects[0] ? [] : [hunt.readyToCollect];

    await expectSpoken(...toasts, object.clueEn, object.hintEn, sculpture.roomEn);
    await scanSculpture(sculpture.id);
    await expectSpoken('Tap the object');
    await tapObject();
    act(() => arControls.aimAtSculpture(null));
    const paragraphs = getSculptureFacts(testContent, sculpture).map(({ textEn }) => textEn);
    await expectSpoken(object.nameEn, sculpture.titleEn, ...paragraphs);
    await pressButton('Continue');
    await expectSpoken(quiz.questionEn, ...answers);
    pressAnswer((quiz.correctIndex + 1) % answers.length);
    await expectSpoken(facts.incorrect, quiz.explanationEn);
    pressAnswer(quiz.correctIndex);
    await expectSpoken(facts.correct);
    await pressButton('Continue');
  }

  await expectSpoken(ending.title, ending.collectInGallery_other);
});
