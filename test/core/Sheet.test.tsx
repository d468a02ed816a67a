import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { DeviceEventEmitter, Keyboard, Modal, ScrollView, TextInput } from 'react-native';

import { Button, Sheet } from '@/components/core';
import { showToast } from '@/lib/toast';
import { pressButton } from '@test/support/forms';
import { renderApp } from '@test/support/render';

function TwoSheets() {
  const [openSheet, setOpenSheet] = useState<'first' | 'second' | null>('first');
  const closeSheet = () => setOpenSheet(null);

  function save() {
    showToast({ type: 'success', title: 'Saved' });
    closeSheet();
  }

  return (
    <>
      <Sheet visible={openSheet === 'first'} onClose={closeSheet} title="First sheet">
        <Button label="Save" onPress={save} />
        <Button label="Next" onPress={() => setOpenSheet('second')} />
      </Sheet>
      <Sheet visible={openSheet === 'second'} onClose={closeSheet} title="Second sheet" />
    </>
  );
}

test('closes with its close button', async () => {
  await renderApp(<TwoSheets />);

  await pressButton('Close');

  await waitFor(() => expect(screen.queryByText('First sheet')).not.toBeOnTheScreen());
});

test('keeps a toast on screen after the sheet that showed it has closed', async () => {
  await renderApp(<TwoSheets />);

  await pressButton('Save');

  await waitFor(() => expect(screen.queryByText('First sheet')).not.toBeOnTheScreen());
  expect(await screen.findByText('Saved')).toBeOnTheScreen();
});

test('opens only after the previous sheet has closed', async () => {
  await renderApp(<TwoSheets />);

  await pressButton('Next');

  await screen.findByText('Second sheet');
  expect(screen.queryByText('First sheet', { includeHiddenElements: true })).toBeNull();
});

test("closes with Android's back key", async () => {
  await renderApp(<TwoSheets />);
  await screen.findByText('First sheet');

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

  await waitFor(() => expect(screen.queryByText('First sheet')).not.toBeOnTheScreen());
});

test('dismisses the keyboard when it opens', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await renderApp(<TwoSheets />);

  await screen.findByText('First sheet');
  expect(dismissKeyboard).toHaveBeenCalled();
});

describe('when the keyboard opens', () => {
  const VIEWPORT_HEIGHT = 200;
  const FIELD_HEIGHT = 52;

  async function focusField(top: number) {
    await renderApp(<TwoSheets />);
    fireEvent(await screen.findByText('Save'), 'layout', {
      nativeEvent: { layout: { height: VIEWPORT_HEIGHT } },
    });
    const field = {
      measureLayout: (_content: unknown, onSuccess: (...frame: number[]) => void) =>
        onSuccess(0, top, 350, FIELD_HEIGHT),
    };
    jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValueOnce(field as never);
    await act(async () => {
      DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 300 } });
    });
  }

  test('scrolls to a focused field that no longer fits', async () => {
    await focusField(400);

    expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 300 });
  });

  test('does not scroll for a focused field that is in view', async () => {
    await focusField(20);

    expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
  });
});
