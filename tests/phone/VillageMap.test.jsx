import { act, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { useImperativeHandle, useState } from 'react';
import MapView, { Marker } from 'react-native-maps';
import { VillageMap } from '../../phone/VillageMap';
import { androidTest, iosTest } from './support/platforms';

jest.mock('@expo/vector-icons/Ionicons', () => () => null);
jest.mock('expo', () => ({ isRunningInExpoGo: () => false }));
jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));
jest.mock('react-native-maps', () => ({ __esModule: true, default: jest.fn(), Marker: jest.fn() }));

const church = { lat: 48.91, lng: -0.48 };
const mill = { lat: 48.92, lng: -0.49 };
const coordinate = { latitude: mill.lat, longitude: mill.lng };
const pins = [{ id: 'r1', ...church, title: 'Report 1', colour: '#dc2626' }];

const [animateCamera, onPlace, onPinPress] = [jest.fn(), jest.fn(), jest.fn()];
const map = () => MapView.mock.lastCall[0];
const marker = () => Marker.mock.lastCall[0];
const mapWith = (props) => (
  <VillageMap centre={church} zoom="street" pins={pins} label="Map" {...props} />
);
let regionShown;

beforeEach(() => {
  jest.clearAllMocks();
  Constants.expoConfig.extra.hasMapsKey = true;
  MapView.mockImplementation(function NativeMap({ ref, initialRegion, children }) {
    [regionShown] = useState(initialRegion);
    useImperativeHandle(ref, () => ({ animateCamera }));
    return children;
  });
});

test('a still map leaves gestures to the page', () => {
  render(mapWith());
  expect(map()).toMatchObject({ liteMode: true, scrollEnabled: false, zoomEnabled: false });
});

test('a still map is one labelled picture', () => {
  render(mapWith());
  expect(screen.getByRole('img', { name: 'Map' })).toBeOnTheScreen();
});

test('a still map follows its centre', () => {
  render(mapWith());
  screen.rerender(mapWith({ centre: mill }));
  expect(regionShown).toMatchObject(coordinate);
});

test('a centre that changed while the map loaded is shown once it is ready', () => {
  render(mapWith({ interactive: true }));
  screen.rerender(mapWith({ interactive: true, centre: mill }));
  act(() => map().onMapReady());
  expect(animateCamera.mock.calls).toEqual([[{ center: coordinate }]]);
});

test.each(['onPress', 'onPoiClick'])('a tap reported by %s places the pin', (event) => {
  render(mapWith({ interactive: true, onPlace }));
  map()[event]({ nativeEvent: { coordinate } });
  expect(onPlace).toHaveBeenCalledWith(mill);
});

test('dragging the pin places it', () => {
  render(mapWith({ interactive: true, onPlace }));
  marker().onDragEnd({ nativeEvent: { coordinate } });
  expect(onPlace).toHaveBeenCalledWith(mill);
});

test('a tap on the pin itself does not move it', () => {
  render(mapWith({ interactive: true, onPlace }));
  map().onPress({ nativeEvent: { coordinate, action: 'marker-press' } });
  expect(onPlace).not.toHaveBeenCalled();
});

test('a pressed pin gives its id', () => {
  render(mapWith({ interactive: true, onPinPress }));
  marker().onPress();
  expect(onPinPress).toHaveBeenCalledWith('r1');
});

androidTest("without a key, Google's map is never mounted", () => {
  Constants.expoConfig.extra.hasMapsKey = false;
  render(mapWith());
  expect(MapView).not.toHaveBeenCalled();
});

iosTest("Apple's map needs no key", () => {
  Constants.expoConfig.extra.hasMapsKey = false;
  render(mapWith());
  expect(MapView).toHaveBeenCalled();
});
