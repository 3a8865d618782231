import { fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { Provider } from 'react-redux';
import { MapPin } from '../src/components/units/map-pin';
import { store } from '../src/store/store';

jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: {} } }));

function drawPin(hasMapKey, onMove?) {
  Constants.expoConfig.extra = { hasMapKey };
  render(
    <Provider store={store}>
      <MapPin city="riyadh" lat={24.71} lng={46.68} onMove={onMove} />
    </Provider>,
  );
  return screen.UNSAFE_queryByType('Marker');
}

test('with no map key, Android shows the coordinates and iOS still shows a map', () => {
  const shown = {
    map: drawPin(false) !== null,
    coordinates: screen.queryByText(/24\.7100, 46\.6800/) !== null,
  };
  expect(shown).toEqual({ map: Platform.OS === 'ios', coordinates: Platform.OS === 'android' });
});

test('a customer’s pin stands at the unit and cannot be dragged', () => {
  expect(drawPin(true).props).toMatchObject({
    coordinate: { latitude: 24.71, longitude: 46.68 },
    draggable: false,
  });
});

test('the editor’s pin follows a tap on the map or a drag', () => {
  const onMove = jest.fn();
  const marker = drawPin(true, onMove);
  const at = (latitude, longitude) => ({ nativeEvent: { coordinate: { latitude, longitude } } });
  fireEvent.press(screen.UNSAFE_getByType('MapView'), at(24.8, 46.6));
  fireEvent(marker, 'dragEnd', at(24.9, 46.5));
  expect(onMove.mock.calls).toEqual([[{ lat: 24.8, lng: 46.6 }], [{ lat: 24.9, lng: 46.5 }]]);
});
