import { act, screen, within } from '@testing-library/react-native';

import { MINUTE_MS } from '@Constants/durations';
import { createUnavailableResponse } from '@Dev/fakes/fakeHttp';
import { formatTestTime } from '@Dev/testing/alertFixtures';
import { buildFrames } from '@Dev/testing/imageryFixtures';
import { advanceTime, pressControl, REQUEST_CHAIN_DURATION_MS } from '@Dev/testing/interactions';
import {
  buildCell,
  buildStormCells,
  buildValueTile,
  KEAX,
  KTLX,
  KTWX,
} from '@Dev/testing/localRadarFixtures';
import {
  createLocalRadarServices,
  getVisibleTileUrls,
  renderRadar,
} from '@Dev/testing/radarScreen';
import { getRequestedRoute } from '@Dev/testing/renderScreen';

const STORMS_PATH = '/radar/sites/KEAX/storms';
const LAYER_ID = 'KEAX-reflectivity-0';
const EARLIER_WEAK_CELL = buildCell({ id: 'F5', lon: -94.8, isSignificant: false, rotation: null });

async function renderLocalRadar(services = createLocalRadarServices()) {
  await renderRadar(services);
  await advanceTime(REQUEST_CHAIN_DURATION_MS);
  return services;
}

async function pressAndLoad(name, role) {
  await pressControl(name, role);
  await advanceTime(REQUEST_CHAIN_DURATION_MS);
}

async function moveMap({ map }, center, zoom) {
  await act(() => map.getLatestMap().moveCamera({ center, zoom }));
  await advanceTime(REQUEST_CHAIN_DURATION_MS);
}

describe('sites', () => {
  it('opens the nearest site from the layer sheet', async () => {
    await renderLocalRadar(createLocalRadarServices({ isActive: false }));

    await pressControl(/change layer/);
    await pressAndLoad(/Local radar/);

    expect(screen.getByRole('button', { name: 'KEAX, change radar site' })).toBeVisible();
  });

  it('skips a nearest site that is down', async () => {
    const sites = [{ ...KEAX, status: 'down' }, KTWX];

    const services = await renderLocalRadar(createLocalRadarServices({ sites }));

    expect(getVisibleTileUrls(services)).toEqual([expect.stringContaining('KTWX')]);
  });

  it('renders a button for the next site when an operating site has only old frames', async () => {
    const services = createLocalRadarServices();
    services.http.stubRoute(`/imagery/layers/${LAYER_ID}/frames`, () => buildFrames('', -40));
    await renderLocalRadar(services);

    await pressAndLoad(/^Switch to KTWX/, 'link');

    expect(getVisibleTileUrls(services)).toEqual([expect.stringContaining('KTWX')]);
  });

  it('renders a link to the national map where no site is in range', async () => {
    const services = await renderLocalRadar();
    await moveMap(services, { lat: 51.5, lon: -0.1 }, 8);

    await pressAndLoad('Show the national map', 'link');

    expect(screen.getByLabelText('Weather map')).toBeVisible();
  });

  it('selects a site by its marker', async () => {
    const services = await renderLocalRadar();

    await pressAndLoad('KTWX radar, Topeka, KS');

    expect(getVisibleTileUrls(services)).toEqual([expect.stringContaining('KTWX')]);
  });

  it('moves the camera to a distant site from the list', async () => {
    const { map } = await renderLocalRadar();

    await pressControl(/change radar site/);
    await pressControl(/Oklahoma City/, 'radio');

    expect(map.getLatestMap().camera.center).toEqual({ lat: KTLX.lat, lon: KTLX.lon });
  });
});

describe('products', () => {
  it('keeps the camera and the time when the product changes', async () => {
    const services = await renderLocalRadar();
    await moveMap(services, { lat: 39, lon: -95 }, 11);
    await pressControl('Previous frame');

    await pressAndLoad('Velocity', 'radio');

    expect(services.map.getLatestMap().camera).toEqual({ center: { lat: 39, lon: -95 }, zoom: 11 });
    expect(getVisibleTileUrls(services)[0]).toContain(`velocity-0?time=${formatTestTime(-7)}`);
  });

  it('reads another position of the same tile without a request', async () => {
    const services = createLocalRadarServices({ productId: 'velocity' });
    const path = `/radar/values/KEAX-velocity-0/${encodeURIComponent(formatTestTime(-2))}/10/242/390`;
    services.http.stubRoute(path, () => buildValueTile([2, 0, 0, 0]));
    await renderLocalRadar(services);

    await moveMap(services, { lat: 39.3, lon: -94.9 }, 12);

    expect(screen.getByText('98 mph toward radar')).toBeVisible();
    expect(services.http.getRequestUrls(path)).toHaveLength(1);
  });

  it.each([
    ['No echo', 2],
    ['No current data', 40],
  ])('reads an empty gate as "%s" in a sweep %i minutes old', async (expectedText, ageMinutes) => {
    const services = createLocalRadarServices();
    const response = buildFrames(LAYER_ID, -ageMinutes);
    const frameId = encodeURIComponent(response.frames.at(-1).id);
    services.http.stubRoute(`/imagery/layers/${LAYER_ID}/frames`, () => response);
    services.http.stubRoute(`/radar/values/${LAYER_ID}/${frameId}/10/242/390`, () =>
      buildValueTile([0, 0, 0, 0]),
    );
    await renderLocalRadar(services);

    await moveMap(services, { lat: 39.3, lon: -94.9 }, 12);

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  it('links the legend to the Guide section of the product', async () => {
    await renderLocalRadar(createLocalRadarServices({ productId: 'velocity' }));

    await pressControl(/change layer/);
    await pressControl(/Legend/);
    await pressControl('Read more in the Guide', 'link');

    expect(getRequestedRoute().params).toEqual({ pageId: 'localRadar', sectionId: 'siteVelocity' });
  });
});

describe('storm cells', () => {
  it('summarizes a pressed cell with its arrival time', async () => {
    await renderLocalRadar();

    await pressControl(/^Storm cell K4/);

    expect(screen.getByText('It could be near Kansas City at about 2:05 PM.')).toBeVisible();
    expect(screen.getByText(/not warnings/)).toBeVisible();
  });

  it('adds the arrival of a weaker cell that precedes the featured one', async () => {
    await renderLocalRadar(createLocalRadarServices({ cells: [buildCell(), EARLIER_WEAK_CELL] }));

    expect(screen.getByText('Nearby about 2:05 PM Another storm due about 1:55 PM')).toBeVisible();
  });

  it('adds an earlier arrival to the summary of a pressed cell', async () => {
    await renderLocalRadar(createLocalRadarServices({ cells: [buildCell(), EARLIER_WEAK_CELL] }));

    await pressControl(/^Storm cell K4/);

    const sheet = within(screen.getByTestId('sheet'));
    expect(sheet.getByText('Another storm due about 1:55 PM')).toBeVisible();
  });

  it('draws the cells of the displayed frame', async () => {
    const services = createLocalRadarServices();
    services.http.stubRoute(STORMS_PATH, ({ searchParams }) =>
      buildStormCells(searchParams.get('time') === formatTestTime(-7) ? [buildCell()] : []),
    );
    await renderLocalRadar(services);
    expect(screen.queryByLabelText(/^Storm cell K4/)).toBeNull();

    await pressAndLoad('Previous frame');

    expect(screen.getByLabelText(/^Storm cell K4/)).toBeVisible();
  });

  it('draws a weak cell only when zoomed in', async () => {
    const services = await renderLocalRadar(
      createLocalRadarServices({ cells: [buildCell({ isSignificant: false })] }),
    );
    expect(screen.queryByLabelText(/^Storm cell K4/)).toBeNull();

    await moveMap(services, KEAX, 9);

    expect(screen.getByLabelText(/^Storm cell K4/)).toBeVisible();
  });

  it('lists a cell that the map omits', async () => {
    const weakCell = buildCell({ id: 'F5', isSignificant: false, hail: null, rotation: null });
    await renderLocalRadar(createLocalRadarServices({ cells: [buildCell(), weakCell] }));

    await pressControl(/^Strong rotation/);
    await pressControl('List all 2 storm cells');

    expect(screen.getByRole('button', { name: /Storm cell.*19 mi west/ })).toBeVisible();
  });

  it('marks the list of an incomplete analysis', async () => {
    const services = createLocalRadarServices();
    const analysis = { ...buildStormCells([buildCell()]), isComplete: false };
    services.http.stubRoute(STORMS_PATH, () => analysis);
    await renderLocalRadar(services);

    await pressControl(/^Strong rotation/);
    await pressControl('List 1 storm cell');

    expect(within(screen.getByLabelText('Storm cells')).getByText(/data is missing/)).toBeVisible();
  });

  it('retries a first provider failure early, and only once', async () => {
    const services = createLocalRadarServices({ areCellsVisible: false });
    const body = JSON.stringify({ code: 'provider_unavailable', message: 'Timeout' });
    services.http.stubRoute(STORMS_PATH, () => new Response(body, { status: 503 }));
    await renderLocalRadar(services);

    for (const durationMs of [5000, 5000]) await advanceTime(durationMs);

    expect(services.http.getRequestUrls(STORMS_PATH)).toHaveLength(2);
  });

  it.each([
    ['no cell', []],
    ['only a weak cell', [buildCell({ isSignificant: false })]],
  ])('reports cells as unavailable beyond the range of a site with %s', async (_, cells) => {
    const services = await renderLocalRadar(createLocalRadarServices({ cells }));

    await moveMap(services, KTLX, 8);

    expect(screen.getByText('Storm cells unavailable')).toBeVisible();
  });

  it('withdraws "No storm cells detected" when a refresh fails', async () => {
    const services = await renderLocalRadar(createLocalRadarServices({ cells: [] }));
    expect(screen.getByText('No storm cells detected')).toBeVisible();

    services.http.stubRoute(STORMS_PATH, createUnavailableResponse);
    await advanceTime(MINUTE_MS + REQUEST_CHAIN_DURATION_MS);

    expect(screen.getByText('Storm cells unavailable')).toBeVisible();
  });
});
