import {render, screen} from '@testing-library/react-native';
import {AccessibilityInfo, BackHandler, Platform} from 'react-native';

import {ModalSheet} from './ModalSheet';
import {SheetHost} from './SheetHost';

/** Opens "Upper" after "Lower", although it comes first in the tree. */
function renderStackedSheets() {
  const onClose = jest.fn();
  const createTree = (openTitles: string[]) => (
    <SheetHost>
      {['Upper', 'Lower'].map(title => (
        <ModalSheet
          key={title}
          title={title}
          isOpen={openTitles.includes(title)}
          onClose={() => onClose(title)}>
          {null}
        </ModalSheet>
      ))}
    </SheetHost>
  );
  render(createTree(['Lower']));
  screen.rerender(createTree(['Lower', 'Upper']));
  return {onClose, createTree};
}

beforeAll(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

it('exposes only the topmost sheet to screen readers', () => {
  renderStackedSheets();

  expect(screen.getByRole('heading')).toHaveTextContent('Upper');
});

it.each(['Lower', 'Upper'])(
  'exposes the %s sheet after the other one closes',
  title => {
    const {createTree} = renderStackedSheets();

    screen.rerender(createTree([title]));

    expect(screen.getByRole('heading')).toHaveTextContent(title);
  },
);

it('announces the title of a sheet that opens', () => {
  const announceSpy = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');

  renderStackedSheets();

  expect(announceSpy).toHaveBeenLastCalledWith('Upper');
});

it('closes only the topmost sheet with the Android back button', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const backListeners = new Set();
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_, listener) => {
      backListeners.add(listener);
      return {remove: () => backListeners.delete(listener)};
    });
  const {onClose} = renderStackedSheets();

  backListeners.forEach(listener => listener());

  expect(onClose.mock.calls).toEqual([['Upper']]);
});
