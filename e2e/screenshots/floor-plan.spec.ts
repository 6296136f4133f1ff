import content from '../../content/generated/content.json';
import { defineScreenshots } from '../support/screenshots';
import { openApp, tapButton } from '../support/test';

defineScreenshots('floor plan', async ({ page, language, captureScreen }) => {
  const lastRoom = content.rooms.at(-1)!;
  await openApp(page, 'in_progress', { url: '/floor-plan', foundCount: 7 });
  await captureScreen('floor-plan');

  await tapButton(page, new RegExp(`^${language === 'de' ? lastRoom.labelDe : lastRoom.labelEn}`));
  await captureScreen('floor-plan-room-selected');
});
