import { fireEvent, screen, waitFor } from '@testing-library/react-native';

export async function pressControl(name: string | RegExp, role: string) {
  fireEvent.press(await screen.findByRole(role, { name }));
}

/** Waits until a `mockApi` route has received `body`. */
export async function waitForRequestBody(request: jest.Mock, body: object) {
  await waitFor(() => expect(request).toHaveBeenCalledWith(expect.objectContaining({ body })));
}
