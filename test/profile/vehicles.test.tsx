import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Vehicle } from '@/apis/vehicles';
import { VehiclePickerSheet } from '@/components/profile/VehiclePickerSheet';
import { VehicleScreen } from '@/components/profile/VehicleScreen';
import { buildUser, buildVehicle } from '@test/factories/user';
import { fillFields, pressButton } from '@test/support/forms';
import { buildErrorResponse, mockApi } from '@test/support/mockApi';
import { renderApp } from '@test/support/render';
import { chooseColour } from '@test/support/vehicleForm';

const CLIO = buildVehicle();
const KANGOO = buildVehicle({ id: 'vehicle-2', plate: 'EF-456-GH', colour: 'red', model: null });

async function submitNewVehicle() {
  fillFields({ Plate: 'ef456gh' });
  chooseColour('red');
  await pressButton('Save vehicle');
}

describe('vehicle screen', () => {
  async function renderVehicleScreen(vehicle?: Vehicle) {
    mockApi('GET /me', buildUser({ vehicles: vehicle ? [vehicle] : [] }));
    await renderApp(<VehicleScreen />, { role: 'customer', params: vehicle && { id: vehicle.id } });
    await screen.findByLabelText('Plate');
  }

  test('adds a vehicle with the colour of the picker', async () => {
    const request = mockApi('POST /me/vehicles', buildUser({ vehicles: [KANGOO] }));
    await renderVehicleScreen();

    await submitNewVehicle();

    expect(await screen.findByText('Vehicle saved')).toBeOnTheScreen();
    expect(request.mock.calls[0]?.[0].body).toEqual({ plate: 'ef456gh', colour: 'red', model: '' });
  });

  test('previews the model and colour as the shop will see them', async () => {
    await renderVehicleScreen();

    fillFields({ 'Model (optional)': 'Kangoo' });
    chooseColour('red');

    expect(await screen.findByText('Kangoo · Red')).toBeOnTheScreen();
  });

  test('requires a colour', async () => {
    await renderVehicleScreen();
    fillFields({ Plate: 'EF-456-GH' });

    await pressButton('Save vehicle');

    expect(await screen.findByRole('alert')).toHaveTextContent(/^Choose the colour/);
  });

  test('shows a plate that is already saved inline', async () => {
    const fields = [{ field: 'plate', code: 'plate_taken' }];
    mockApi('POST /me/vehicles', buildErrorResponse(422, 'validation_error', { fields }));
    await renderVehicleScreen();

    await submitNewVehicle();

    expect(await screen.findByRole('alert')).toHaveTextContent(/^You have already saved/);
  });

  test('keeps a colour that the picker does not list when the model is edited', async () => {
    const request = mockApi('PUT /me/vehicles/vehicle-1', buildUser({ vehicles: [CLIO] }));
    await renderVehicleScreen(buildVehicle({ colour: 'bleu nuit' }));

    fillFields({ 'Model (optional)': 'Twingo' });
    await pressButton('Save vehicle');

    await screen.findByText('Vehicle saved');
    expect(request.mock.calls[0]?.[0].body).toMatchObject({ colour: 'bleu nuit', model: 'Twingo' });
  });

  test('deletes a vehicle after a confirmation', async () => {
    mockApi('DELETE /me/vehicles/vehicle-1', buildUser());
    await renderVehicleScreen(CLIO);

    await pressButton('Delete vehicle');
    await pressButton('Delete');

    expect(await screen.findByText('Vehicle deleted')).toBeOnTheScreen();
  });
});

describe('vehicle picker sheet', () => {
  async function renderSheet(vehicles: Vehicle[]) {
    const handlers = { onSelect: jest.fn(), onClose: jest.fn() };
    mockApi('GET /me', buildUser({ vehicles }));
    await renderApp(<VehiclePickerSheet visible selected={vehicles[0] ?? null} {...handlers} />, {
      role: 'customer',
    });
    return handlers;
  }

  test('marks the selected vehicle', async () => {
    await renderSheet([CLIO, KANGOO]);

    expect(await screen.findByRole('radio', { name: 'AB-123-CD' })).toBeChecked();
  });

  test('selects a saved vehicle and closes', async () => {
    const { onSelect, onClose } = await renderSheet([CLIO, KANGOO]);

    fireEvent.press(await screen.findByRole('radio', { name: 'EF-456-GH' }));

    expect(onSelect).toHaveBeenCalledWith(KANGOO);
    expect(onClose).toHaveBeenCalled();
  });

  test('selects a new vehicle as the server saved it', async () => {
    mockApi('POST /me/vehicles', buildUser({ vehicles: [KANGOO, CLIO] }));
    const { onSelect } = await renderSheet([CLIO]);
    await pressButton('Add a vehicle');

    await submitNewVehicle();

    await waitFor(() => expect(onSelect).toHaveBeenCalledWith(KANGOO));
  });

  test('asks before closing over a typed plate', async () => {
    const { onClose } = await renderSheet([]);
    await screen.findByLabelText('Plate');
    fillFields({ Plate: 'EF' });

    await pressButton('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
    expect(onClose).not.toHaveBeenCalled();
  });
});
