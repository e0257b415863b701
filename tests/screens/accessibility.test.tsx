import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { loadSampleData } from '@/dev/sample-data/load-sample-data';
import { createTestServices } from '@/tests/support/create-test-services';
import { getPathname, renderApp } from '@/tests/support/render-app';

type Element = typeof screen.root;

const MAIN_PATHS = [
  '/',
  '/cards',
  '/stats',
  '/goals',
  '/more',
  '/timer-settings',
  '/subjects',
  '/subjects/biology',
  '/decks/mechanisms',
  '/card/new',
  '/review',
  '/import',
  '/history',
  '/achievements',
  '/share',
  '/exams/chemistry-final',
  '/diary',
  '/diary/new',
  '/reminder',
  '/clock',
  '/sounds',
  '/export',
  '/paywall',
];

async function openSampleApp(path: string) {
  const services = await createTestServices();
  await loadSampleData(services);
  await renderApp(services, path);
}

function setWindow(width: number, height: number, fontScale: number) {
  Dimensions.set({ window: { width, height, fontScale, scale: 3 } });
}

function findHostElements(predicate: (element: Element) => boolean) {
  return screen.root.findAll((element) => typeof element.type === 'string' && predicate(element));
}

/** Pressables that a screen reader can focus. */
function findPressables() {
  return findHostElements(({ props }) => props.accessible && props.onClick !== undefined);
}

function getTextContent(element: Element | string): string {
  return typeof element === 'string' ? element : element.children.map(getTextContent).join('');
}

function getRoleAndLabel(element: Element) {
  const { role, accessibilityRole, accessibilityLabel } = element.props;
  return { role: role ?? accessibilityRole, label: accessibilityLabel ?? getTextContent(element) };
}

beforeEach(() => {
  setWindow(390, 844, 1);
  jest.mocked(useReducedMotion).mockReturnValue(false);
});

test.each(MAIN_PATHS)('every pressable on %s has a role and a label', async (path) => {
  await openSampleApp(path);

  const controls = findPressables().map(getRoleAndLabel);

  expect(getPathname()).toBe(path);
  expect(controls).not.toEqual([]);
  expect(controls.filter(({ role, label }) => !role || !label)).toEqual([]);
});

describe('text size', () => {
  test.each([
    ['/more', 'Subjects'],
    ['/', 'Start'],
    ['/paywall', 'Unlimited flashcard decks'],
  ])('on %s, "%s" scales to twice its size', async (path, text) => {
    await openSampleApp(path);

    expect(screen.getByText(text)).toHaveProp('maxFontSizeMultiplier', 2);
    expect(screen.getByText(text)).not.toHaveProp('allowFontScaling', false);
  });

  test('typed text scales to twice its size', async () => {
    await openSampleApp('/subjects/new');

    expect(screen.getByLabelText('Name')).toHaveProp('maxFontSizeMultiplier', 2);
  });

  test('the text of a review card scales to twice its size', async () => {
    await openSampleApp('/review?deckId=mechanisms');

    expect(screen.getByText(/\?$/)).toHaveProp('maxFontSizeMultiplier', 2);
  });

  test.each([
    [1, 'row'],
    [2, 'column'],
  ] as const)(
    'at font scale %d, a stepper and its title form a %s',
    async (fontScale, flexDirection) => {
      setWindow(390, 844, fontScale);

      await openSampleApp('/timer-settings');

      const [row] = findHostElements(
        (element) => getTextContent(element) === 'Short break5 min' && element.children.length > 1,
      );
      expect(row).toHaveStyle({ flexDirection });
    },
  );
});

describe.each([
  { isMotionReduced: false, stackAnimation: 'slide_from_bottom', rotateY: '-90deg' },
  { isMotionReduced: true, stackAnimation: 'none', rotateY: '0deg' },
])('with Reduce Motion set to $isMotionReduced', ({ isMotionReduced, stackAnimation, rotateY }) => {
  beforeEach(() => jest.mocked(useReducedMotion).mockReturnValue(isMotionReduced));

  test(`a screen opens with the animation "${stackAnimation}"`, async () => {
    await openSampleApp('/subjects/new');

    const screens = findHostElements(({ props }) => props.stackAnimation !== undefined);

    expect(screens.at(-1)).toHaveProp('stackAnimation', stackAnimation);
  });

  test(`a revealed card starts at a rotation of ${rotateY}`, async () => {
    await openSampleApp('/review');

    fireEvent.press(screen.getByRole('button', { name: 'Show answer' }));
    await act(() => jest.advanceTimersByTimeAsync(0));

    expect(screen.getByText('Answer')).toBeOnTheScreen();
    expect(screen.getByTestId('review-card')).toHaveAnimatedStyle({
      transform: [{ perspective: 1200 }, { rotateY }],
    });
  });
});
