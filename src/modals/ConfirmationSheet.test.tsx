import {fireEvent, render, screen} from '@testing-library/react-native';

import {ConfirmationSheet} from './ConfirmationSheet';
import {SheetHost} from './SheetHost';

beforeAll(() => jest.useFakeTimers());

it.each([
  [false, 1],
  [true, 0],
])(
  'with isConfirming %s, a dismissal calls onCancel %d times',
  (isConfirming, expectedCallCount) => {
    const onCancel = jest.fn();
    render(
      <ConfirmationSheet
        isOpen
        title="Delete Depot?"
        message="Its note is deleted too."
        confirmLabel="Delete"
        isConfirming={isConfirming}
        onConfirm={jest.fn()}
        onCancel={onCancel}
      />,
      {wrapper: SheetHost},
    );

    fireEvent(screen.getByLabelText('Delete Depot?'), 'accessibilityEscape');

    expect(onCancel).toHaveBeenCalledTimes(expectedCallCount);
  },
);
