import {FlashList} from '@shopify/flash-list';
import {render, screen} from '@testing-library/react-native';
import {View} from 'react-native';

import {FlashListCell} from './FlashListCell';

function buildList(data: number[]) {
  return (
    <FlashList
      data={data}
      CellRendererComponent={FlashListCell}
      renderItem={() => <View />}
    />
  );
}

it('ignores a late layout event of a removed row', () => {
  jest.useFakeTimers();
  render(buildList([1, 2]));
  const {onLayout} = screen
    .UNSAFE_getAllByType(View)
    .find(({props}) => props.index === 1)!.props;

  screen.rerender(buildList([1]));

  expect(() =>
    onLayout({nativeEvent: {layout: {width: 390, height: 90}}}),
  ).not.toThrow();
});
