import Ionicons from '@expo/vector-icons/Ionicons';
import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import { useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet, useColorScheme, View } from 'react-native';
import MapView, { Marker } from 'react-native-maps';
import { village } from '../rules/village';
import { light } from '../utils/palette';

const { north, south, east, west } = village.bounds;
const SPANS = {
  village: { latitudeDelta: north - south, longitudeDelta: east - west },
  street: { latitudeDelta: 0.004, longitudeDelta: 0.004 },
};

const toCoordinate = ({ lat, lng }) => ({ latitude: lat, longitude: lng });
const placeOf = ({ nativeEvent: { coordinate } }) => ({
  lat: coordinate.latitude,
  lng: coordinate.longitude,
});

// Google's map crashes the app when it has no key. Expo Go brings its own.
const canShowMap = () =>
  Platform.OS === 'ios' || isRunningInExpoGo() || Constants.expoConfig.extra.hasMapsKey;

function Pins({ pins, onPlace, onPinPress }) {
  return pins.map((pin) => (
    <Marker
      key={pin.id}
      coordinate={toCoordinate(pin)}
      title={pin.title}
      accessibilityLabel={pin.title}
      pinColor={pin.colour}
      draggable={Boolean(onPlace)}
      onDragEnd={(event) => onPlace(placeOf(event))}
      onPress={() => onPinPress?.(pin.id)}
    />
  ));
}

function StillMap({ centre, zoom, pins, label, appearance }) {
  return (
    <View accessible role="img" aria-label={label} style={styles.fill}>
      <View style={styles.untouchable} aria-hidden>
        <MapView
          // Only a new map reads `initialRegion`.
          key={`${centre.lat} ${centre.lng} ${zoom}`}
          {...appearance}
          liteMode
          scrollEnabled={false}
          zoomEnabled={false}
        >
          <Pins pins={pins} />
        </MapView>
      </View>
    </View>
  );
}

function InteractiveMap({ centre: { lat, lng }, pins, label, appearance, onPlace, onPinPress }) {
  const map = useRef(null);
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (isReady) map.current.animateCamera({ center: toCoordinate({ lat, lng }) });
  }, [isReady, lat, lng]);

  function place(event) {
    if (event.nativeEvent.action !== 'marker-press') onPlace?.(placeOf(event));
  }

  return (
    <MapView
      ref={map}
      {...appearance}
      accessibilityLabel={label}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onPress={place}
      // Android reports a tap on a named place, such as the church, only here.
      onPoiClick={place}
    >
      <Pins pins={pins} onPlace={onPlace} onPinPress={onPinPress} />
    </MapView>
  );
}

export function VillageMap({ centre, zoom = 'village', pins = [], interactive, ...rest }) {
  const isDark = useColorScheme() === 'dark';

  if (!canShowMap()) {
    return (
      <View style={styles.missing} aria-hidden>
        <Ionicons name="map-outline" size={40} color={light.outline} />
      </View>
    );
  }

  const appearance = {
    style: styles.fill,
    initialRegion: { ...toCoordinate(centre), ...SPANS[zoom] },
    userInterfaceStyle: isDark ? 'dark' : 'light',
    pitchEnabled: false,
    rotateEnabled: false,
    toolbarEnabled: false,
  };
  const Kind = interactive ? InteractiveMap : StillMap;
  return <Kind centre={centre} zoom={zoom} pins={pins} appearance={appearance} {...rest} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  untouchable: { flex: 1, pointerEvents: 'none' },
  missing: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
