import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Keyboard, ScrollView, TextInput } from 'react-native';
import { ConfirmDialog, ScrollContent } from '../../components/common';
import renderComponent, { fireLayout } from '../../test/renderComponent';

function emitKeyboardEvent(eventName) {
  act(() => DeviceEventEmitter.emit(eventName, { endCoordinates: { height: 300 } }));
}

describe('a focused input that spans 500 to 620 points of the content', () => {
  const { scrollTo } = ScrollView.prototype;
  const input = { measureLayout: (ancestor, onSuccess) => onSuccess(16, 500, 358, 120) };
  const resizeViewport = (height) => fireLayout(screen.getByTestId('content'), { height });

  beforeEach(async () => {
    scrollTo.mockClear();
    jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(input);
    await renderComponent(<ScrollContent testID="content" />);
    emitKeyboardEvent('keyboardDidHide');
  });

  it('is scrolled above the keyboard when that opens', () => {
    resizeViewport(400);

    emitKeyboardEvent('keyboardDidShow');

    expect(scrollTo.mock.calls).toEqual([[{ y: 252 }]]);
  });

  it('is scrolled above a footer that appears while typing', () => {
    resizeViewport(700);
    emitKeyboardEvent('keyboardDidShow');

    resizeViewport(620);

    expect(scrollTo.mock.calls).toEqual([[{ y: 32 }]]);
  });

  it('causes no scrolling when it is already visible', () => {
    fireEvent.scroll(screen.getByTestId('content'), { nativeEvent: { contentOffset: { y: 300 } } });
    resizeViewport(400);

    emitKeyboardEvent('keyboardDidShow');

    expect(scrollTo).not.toHaveBeenCalled();
  });
});

describe('a dialog', () => {
  it.each([
    ['dismisses the keyboard when it opens', true, 1],
    ['leaves the keyboard open while it is hidden', false, 0],
  ])('%s', async (_, visible, expectedCallCount) => {
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

    await renderComponent(
      <ConfirmDialog visible={visible} title="Discard?" confirmLabel="Discard" />,
    );

    expect(dismissKeyboard).toHaveBeenCalledTimes(expectedCallCount);
  });
});
