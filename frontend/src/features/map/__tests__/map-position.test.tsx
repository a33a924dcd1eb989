import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { SWISS_POINT } from '@test/airspace-fixtures';
import { apiMock } from '@test/api-mock';
import { buildFix, locationMock, mockDeviceLocation } from '@test/device-location';
import { getMapProps, mockSpotApi, panMap } from '@test/discovery';
import { fakeMapHandle } from '@test/fake-map-adapter';
import { getLastCamera, QUARRY, renderMap, RIDGE } from '@test/map-screen';
import { pressButton } from '@test/press-button';
import { openScreen, renderApp } from '@test/render-app';

import { WORLD_CAMERA } from '../camera';
import { useMapStore } from '../store';

const getCheckedPoint = () => useMapStore.getState().checkedPoint;

beforeEach(() => {
  fakeMapHandle.animateToCamera.mockClear();
  mockSpotApi([RIDGE, QUARRY]);
});

describe('first camera', () => {
  it('is centred on the device', async () => {
    await renderMap();

    expect(getLastCamera()).toEqual({ center: SWISS_POINT, zoom: 10 });
  });

  it('shows the IP country when the permission is denied', async () => {
    apiMock.onGet('/geo/ip').reply(200, { countryCode: 'CH', bounds: { west: 6, south: 46, east: 10, north: 48 } });

    await renderApp();

    await waitFor(() => expect(getLastCamera()?.center).toEqual({ lat: expect.closeTo(47, 1), lng: 8 }));
  });

  it('shows the world when the IP country is unknown too', async () => {
    await renderApp();

    await waitFor(() => expect(getLastCamera()).toEqual(WORLD_CAMERA));
    expect(screen.getByText('Zoom in to see zones')).toBeOnTheScreen();
  });

  it('is announced while the position is pending', async () => {
    locationMock.hasServicesEnabledAsync.mockResolvedValue(true);
    let denyPermission = () => {};
    const permission = await locationMock.getForegroundPermissionsAsync();
    locationMock.requestForegroundPermissionsAsync.mockReturnValue(
      new Promise((resolve) => (denyPermission = () => resolve(permission))),
    );

    await renderApp();

    expect(screen.getByText('Finding your position…')).toBeOnTheScreen();
    await act(async () => denyPermission());
    await waitFor(() => expect(screen.queryByText('Finding your position…')).toBeNull());
  });

  it('moves to a position that arrives after the timeout', async () => {
    mockDeviceLocation(SWISS_POINT);
    locationMock.getCurrentPositionAsync.mockRejectedValue(new Error('no fix'));
    await renderApp();
    await screen.findByText('Your position wasn’t found');

    await act(async () => locationMock.watchPositionAsync.mock.lastCall?.[1](buildFix(SWISS_POINT)));

    expect(getLastCamera()).toEqual({ center: SWISS_POINT, zoom: 10 });
  });
});

describe('location banner', () => {
  it('links to the settings when the permission is denied', async () => {
    const { openSystemSettings } = await renderApp();

    await pressButton('Open settings');

    expect(openSystemSettings).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['Location services are off', () => locationMock.hasServicesEnabledAsync.mockResolvedValue(false)],
    ['Your position is approximate', () => mockDeviceLocation(SWISS_POINT, { accuracyM: 2_000 })],
    ['Your position wasn’t found', () => locationMock.getCurrentPositionAsync.mockRejectedValue(new Error('no fix'))],
  ])('says "%s"', async (title, arrange) => {
    mockDeviceLocation(SWISS_POINT);
    arrange();

    await renderApp();

    expect(await screen.findByText(title)).toBeOnTheScreen();
  });

  it('moves the crosshair down, so that it does not cover it', async () => {
    await renderApp();
    await screen.findByText('Location access is off');
    const initialPadding = getMapProps().padding?.top ?? 0;

    fireEvent(screen.getByTestId('location-banner'), 'layout', { nativeEvent: { layout: { height: 190 } } });

    expect(getMapProps().padding?.top).toBe(initialPadding + 190);
  });

  it('returns after a dismissal when the position button fails', async () => {
    await renderApp();
    await pressButton('Dismiss');

    await pressButton('Check my position');

    expect(await screen.findByText('Location access is off')).toBeOnTheScreen();
    expect(getCheckedPoint()).toBeNull();
  });
});

describe('checked point', () => {
  it('is the device position while the map is centred on it', async () => {
    await renderMap();

    await pressButton('Check here');

    expect(getCheckedPoint()).toEqual({ ...SWISS_POINT, origin: 'position', accuracyM: 6 });
  });

  it('is the map centre after a pan', async () => {
    await renderMap();
    await panMap({ lat: 46, lng: 7 }, 12);

    await pressButton('Check here');

    expect(getCheckedPoint()).toEqual({ lat: 46, lng: 7, origin: 'mapCentre' });
  });

  it('is the point of a long press', async () => {
    await renderMap();

    await act(async () => getMapProps().onLongPress?.({ lat: 46, lng: 7 }));

    expect(getCheckedPoint()).toEqual({ lat: 46, lng: 7, origin: 'chosenPoint' });
  });

  it('is the point of a link that is opened a second time', async () => {
    await renderMap();
    await openScreen('Tabs', { screen: 'Map', params: { lat: 46, lng: 7 } });
    await pressButton('Close');

    await openScreen('Tabs', { screen: 'Map', params: { lat: 46, lng: 7 } });

    expect(getCheckedPoint()).toMatchObject({ lat: 46, lng: 7 });
  });

  it('is available without a map API key', async () => {
    mockDeviceLocation(SWISS_POINT);
    await renderApp({ map: { isAvailable: false, MapView: () => null } });

    await pressButton('Check here');

    expect(screen.getByText('The map isn’t available')).toBeOnTheScreen();
    expect(getCheckedPoint()).toMatchObject(SWISS_POINT);
  });
});
