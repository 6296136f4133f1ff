import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import type { ReactTestInstance } from 'react-test-renderer';

import { sizes } from '@/constants/layout';
import { SAMPLE_FIGURES } from '@/dev/sample-figures';
import { setWindow } from '@/tests/support/device-events';
import { advanceTime, pressButton, renderApp } from '@/tests/support/render-app';
import { testContent } from '@/tests/support/test-content';

const objectName = testContent.objects[0].nameEn;
const sculptureUrl = `/sculpture/${testContent.objects[0].sculptureId}`;
const menuButtonName = `Actions for ${SAMPLE_FIGURES[0].title}`;

const SCREENS: [name: string, scenario: string, url: string, buttonNames?: (string | RegExp)[]][] =
  [
    ['Welcome', 'first_launch', '/'],
    ['tutorial', 'in_progress', '/tutorial/search'],
    ['Home', 'in_progress', '/'],
    ['Home with all found', 'all_found', '/'],
    ['Hint Order', 'in_progress', '/hint-order'],
    ['floor plan', 'in_progress', '/floor-plan', [/^Room 6/]],
    ['Hunt', 'in_progress', '/hunt'],
    ['Hunt with the camera denied', 'camera_denied', '/hunt'],
    ['hint sheet', 'in_progress', '/hunt', [/Look for/]],
    ['plaque code sheet', 'in_progress', '/hunt', ['Type the plaque’s number']],
    ['Gallery', 'in_progress', '/gallery'],
    ['locked object sheet', 'in_progress', '/gallery', [/^Hidden object 12/]],
    ['object detail sheet', 'in_progress', '/gallery', [objectName]],
    ['Fact sheet', 'in_progress', '/gallery', [objectName, 'Facts']],
    ['Quiz', 'in_progress', '/gallery', [objectName, 'Quiz']],
    ['album', 'in_progress', '/gallery?section=sculptures'],
    ['sculpture page', 'in_progress', sculptureUrl],
    ['enlarged photo', 'in_progress', sculptureUrl, ['Enlarge the photo']],
    ['artist page', 'in_progress', '/artist'],
    ['finale', 'all_found', '/finale'],
    ['offer to collect first', 'in_progress', '/collect-first'],
    ['empty Workshop', 'nothing_found', '/workshop'],
    ['Workshop in AR', 'in_progress', '/workshop'],
    ['Workshop on the stage', 'ar_unsupported', '/workshop', [`Add ${objectName}`]],
    ['Workshop ideas', 'ar_unsupported', '/workshop'],
    ['Workshop guide', 'ar_unsupported', '/workshop', ['Bird']],
    ['Surface sheet', 'ar_unsupported', '/workshop', [`Add ${objectName}`, 'Surface']],
    ['parts list', 'ar_unsupported', '/workshop', [`Add ${objectName}`, 'Parts']],
    ['Sign & Title', 'with_creations', '/sign/creation-4'],
    ['empty Studio', 'in_progress', '/studio'],
    ['Studio', 'with_creations', '/studio'],
    ['Studio menu', 'with_creations', '/studio', [menuButtonName]],
    ['Studio detail', 'with_creations', '/creation/creation-1'],
    ['postcard', 'with_creations', '/postcard/creation-1'],
    ['Show in the room', 'with_creations', '/room/creation-1'],
    ['Settings', 'in_progress', '/settings'],
    ['reset sheet', 'in_progress', '/settings', ['Reset progress']],
    ['handover sheet', 'loan_device', '/', ['Next visitor']],
    ['Still you?', 'loan_device_idle', '/'],
    [
      'corruption banner',
      'database_corrupt',
      '/settings',
      ['Reset progress', 'Reset', 'Only my progress'],
    ],
    ['device check', 'in_progress', '/settings/device-check'],
    ['plaque walk', 'in_progress', '/settings/plaque-walk'],
    ['plaque walk with the camera denied', 'camera_denied', '/settings/plaque-walk'],
    ['plaque list', 'in_progress', '/settings/plaque-list'],
    ['About', 'in_progress', '/settings/about'],
    ['Licences', 'in_progress', '/settings/licenses'],
    ['unknown route', 'in_progress', '/missing'],
    ['storage failure', 'database_too_new', '/'],
  ];

const NARROWEST_COLUMN_WIDTH = 272;

function convertToPoints(length: number | string = 0) {
  return typeof length === 'string' ? (parseFloat(length) / 100) * NARROWEST_COLUMN_WIDTH : length;
}

function listControlViolations({ props }: ReactTestInstance) {
  const label = props.accessibilityLabel ?? props['aria-label'];
  const { width, minWidth, height, minHeight } = StyleSheet.flatten(props.style) ?? {};
  const isLargeEnough = [
    [width, minWidth],
    [height, minHeight],
  ].every((lengths) => lengths.some((length) => convertToPoints(length) >= sizes.touchTarget));
  const role = props.role ?? props.accessibilityRole;
  const needsCheckedState = role === 'radio' || role === 'switch';

  return [
    !label && `${role} has no label`,
    !role && `"${label}" has no role`,
    needsCheckedState &&
      props.accessibilityState.checked === undefined &&
      `"${label}" has no checked state`,
    !isLargeEnough && `"${label}" is smaller than ${sizes.touchTarget} points`,
  ].filter(Boolean);
}

describe.each([
  ['portrait', {}],
  ['landscape', { width: 844, height: 390 }],
  ['200% text', { width: 320, height: 568, fontScale: 2 }],
])('%s', (_layoutName, window) => {
  test.each(
    SCREENS.map(([name, scenario, url, buttonNames = []]) => ({
      name,
      scenario,
      url,
      buttonNames,
    })),
  )(
    '$name gives every control a role, a label, its state and a full touch target',
    async ({ scenario, url, buttonNames }) => {
      setWindow(window);
      await renderApp(scenario, { url });
      await advanceTime(1000);
      for (const buttonName of buttonNames) {
        await pressButton(buttonName);
      }

      // Pressable passes onClick to its host view.
      const controls = screen.UNSAFE_root.findAll(
        ({ type, props }) => typeof type === 'string' && props.onClick && props.accessible,
      );

      expect(controls).not.toHaveLength(0);
      expect(controls.flatMap(listControlViolations)).toEqual([]);
    },
  );
});
