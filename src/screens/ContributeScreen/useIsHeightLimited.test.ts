import {renderHook} from '@testing-library/react-native';
import {Dimensions} from 'react-native';
import {useKeyboardState} from 'react-native-keyboard-controller';

import {useIsHeightLimited} from './useIsHeightLimited';

it.each`
  height | fontScale | keyboardHeightDp | minMapHeightDp | expected
  ${568} | ${1}      | ${0}             | ${180}         | ${false}
  ${568} | ${2}      | ${0}             | ${180}         | ${true}
  ${568} | ${1}      | ${253}           | ${0}           | ${true}
  ${844} | ${2}      | ${0}             | ${180}         | ${false}
  ${844} | ${1}      | ${336}           | ${0}           | ${false}
`(
  'returns $expected for height=$height, fontScale=$fontScale and keyboardHeightDp=$keyboardHeightDp',
  async ({height, fontScale, keyboardHeightDp, minMapHeightDp, expected}) => {
    jest
      .spyOn(Dimensions, 'get')
      .mockReturnValue({width: 320, height, scale: 2, fontScale});
    jest.mocked(useKeyboardState).mockReturnValue(keyboardHeightDp);

    const {result} = await renderHook(() => useIsHeightLimited(minMapHeightDp));

    expect(result.current).toBe(expected);
  },
);
