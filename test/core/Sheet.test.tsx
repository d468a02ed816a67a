import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';

import { Button, Sheet } from '@/components/core';
import { showToast } from '@/lib/toast';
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

async function pressButton(name: string) {
  fireEvent.press(await screen.findByRole('button', { name }));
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
