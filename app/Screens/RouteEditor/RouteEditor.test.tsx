import { fireEvent, screen } from '@testing-library/react-native';

import { getTafTime } from '@Dev/testing/aviationFixtures';
import { createAviationServices } from '@Dev/testing/aviationServices';
import { advanceTime, pressControl, REQUEST_CHAIN_DURATION_MS } from '@Dev/testing/interactions';
import { getRequestedRoute, renderScreen } from '@Dev/testing/renderScreen';
import { FLIGHT_PLAN } from '@Dev/testing/routeFixtures';
import { readStore, seedStore } from '@Dev/testing/seededServices';
import { routesStore } from '@Stores/routesStore';
import { getPlanKey } from '@Utils/Aviation/flightPlan';

import { RouteEditor } from './RouteEditor';

async function fillForm(stations, altitude, airspeed) {
  await renderScreen({ RouteEditor }, { services: createAviationServices() });
  await fireEvent.changeText(screen.getByLabelText(/^Airports/), stations);
  await fireEvent.changeText(screen.getByLabelText('Cruise altitude'), altitude);
  await fireEvent.changeText(screen.getByLabelText('True airspeed'), airspeed);
}

async function submitForm() {
  await pressControl('Show the weather');
  await advanceTime(REQUEST_CHAIN_DURATION_MS);
}

it('opens the route with resolved codes and the chosen quarter hour', async () => {
  await fillForm('mci kjfk', '5,500', '120');
  await pressControl('2 PM', 'radio');
  await pressControl(':30', 'radio');

  await submitForm();

  expect(getRequestedRoute().params.plan).toEqual({
    stationIds: ['KMCI', 'KJFK'],
    altitudeFt: 5500,
    airspeedKt: 120,
    departureTime: Date.parse(getTafTime(1.5)),
  });
});

it('renders the time zone of the departure', async () => {
  await renderScreen({ RouteEditor }, { services: createAviationServices() });

  await pressControl('2 PM', 'radio');

  expect(screen.getByText('Departure at 2:00 PM your time · 1900Z')).toBeOnTheScreen();
});

it('rejects an impossible altitude and a missing airspeed at their fields', async () => {
  await fillForm('KMCI KJFK', '55', '');

  await submitForm();

  expect(screen.getByText('Enter a number from 500 to 45,000.')).toBeOnTheScreen();
  expect(screen.getByText('Enter a number from 30 to 600.')).toBeOnTheScreen();
});

it('renders an unknown station and keeps the text', async () => {
  await fillForm('KMCI ZZZZ', '5500', '120');

  await submitForm();

  expect(screen.getByRole('alert')).toHaveTextContent(/“ZZZZ”/);
  expect(screen.getByDisplayValue('KMCI ZZZZ')).toBeOnTheScreen();
});

it('restores a removed route to its index on undo', async () => {
  const services = createAviationServices();
  const plans = [FLIGHT_PLAN, { ...FLIGHT_PLAN, stationIds: ['KSTL', 'KMKC'] }];
  const savedPlans = plans.map((plan) => ({ ...plan, id: getPlanKey(plan) }));
  seedStore(services, routesStore, { savedPlans });
  await renderScreen({ RouteEditor }, { services });
  await pressControl('Remove KMKC → KSTL from saved routes');
  expect(readStore(services, routesStore).savedPlans).toHaveLength(1);

  await pressControl('Undo');

  expect(readStore(services, routesStore).savedPlans).toMatchObject(savedPlans);
});
