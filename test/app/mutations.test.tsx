import { type MutationMeta, onlineManager, useMutation } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';

import { apiClient } from '@/apis/client';
import { setServerFieldErrors } from '@/apis/formErrors';
import { Button, FormTextField, Text } from '@/components/core';
import { buildErrorResponse, mockApi, NO_CONNECTION } from '@test/support/mockApi';
import { renderApp } from '@test/support/render';

function PlateForm({ meta }: { meta?: MutationMeta }) {
  const form = useForm({ defaultValues: { plate: '' } });
  const mutation = useMutation({
    mutationFn: () => apiClient.post('/orders'),
    onError: (error) => setServerFieldErrors(form, error, { 'vehicle.plate': 'plate' }),
    meta,
  });
  return (
    <>
      <FormTextField control={form.control} name="plate" label="Plate" />
      <Button label="Send" onPress={() => mutation.mutate()} />
      {mutation.isError && <Text>Failed</Text>}
    </>
  );
}

async function sendAndFail() {
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
  await screen.findByText('Failed');
}

test('a mutation with no connection shows "No connection"', async () => {
  mockApi('POST /orders', NO_CONNECTION);
  await renderApp(<PlateForm />);

  await sendAndFail();

  expect(screen.getByText('No connection')).toBeOnTheScreen();
});

test('a mutation made offline is not sent when the network returns', async () => {
  mockApi('POST /orders', NO_CONNECTION);
  await renderApp(<PlateForm />);
  act(() => onlineManager.setOnline(false));
  await sendAndFail();
  const request = mockApi('POST /orders');

  await act(async () => onlineManager.setOnline(true));

  expect(request).not.toHaveBeenCalled();
});

test("an error code is shown in the user's language", async () => {
  mockApi('POST /orders', buildErrorResponse(403, 'forbidden'));
  await renderApp(<PlateForm />, { language: 'fr' });

  await sendAndFail();

  expect(screen.getByText('Votre compte ne permet pas cette action.')).toBeOnTheScreen();
});

test('an unknown error code shows a general message', async () => {
  mockApi('POST /orders', buildErrorResponse(409, 'code_of_a_newer_server'));
  await renderApp(<PlateForm />);

  await sendAndFail();

  expect(screen.getByText('Something went wrong. Please try again.')).toBeOnTheScreen();
});

test('an error that the caller handles shows no toast', async () => {
  mockApi('POST /orders', buildErrorResponse(403, 'forbidden'));
  await renderApp(<PlateForm meta={{ handledErrorCodes: ['forbidden'] }} />);

  await sendAndFail();

  expect(screen.queryByText('Your account is not allowed to do this.')).not.toBeOnTheScreen();
});

test('a field error of the server is shown on its form field', async () => {
  const fields = [{ field: 'vehicle.plate', code: 'string_too_long' }];
  mockApi('POST /orders', buildErrorResponse(422, 'validation_error', { fields }));
  await renderApp(<PlateForm />);

  await sendAndFail();

  expect(screen.getByText('This text is too long.')).toBeOnTheScreen();
});
