import {act, render, screen} from '@testing-library/react-native';
import {ActionSheetIOS, Platform, useColorScheme, View} from 'react-native';
import {ActionSheetHost, actionSheetRef} from './ActionSheetHost';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.useFakeTimers();

function showActionSheet() {
  render(
    <ActionSheetHost>
      <View />
    </ActionSheetHost>,
  );
  act(() =>
    actionSheetRef.current.showActionSheetWithOptions(
      {options: ['Take photo']},
      jest.fn(),
    ),
  );
}

if (Platform.OS === 'android') {
  it.each([
    ['light', '#10212F'],
    ['dark', '#EAF2F8'],
  ])(
    'draws the options in the %s text colour',
    (colorScheme, expectedColor) => {
      jest.mocked(useColorScheme).mockReturnValue(colorScheme);

      showActionSheet();

      expect(screen.getByText('Take photo')).toHaveStyle({
        color: expectedColor,
      });
    },
  );
} else {
  it('shows the system action sheet', () => {
    const showSystemSheet = jest
      .spyOn(ActionSheetIOS, 'showActionSheetWithOptions')
      .mockImplementation();

    showActionSheet();

    expect(showSystemSheet.mock.lastCall[0].options).toEqual(['Take photo']);
  });
}
