import Ionicons from '@expo/vector-icons/Ionicons';
import { useRef, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { MapDrawing } from './MapDrawing';
import { toMetres, toPlace, villageBox } from './mapProjection';
import { useColours } from './useColours';

const TARGET = 48;
const TAP_SLOP = 6;
const METRES_ACROSS = {
  village: 1.25 * Math.max(villageBox.width, villageBox.height),
  street: 450,
};

function Pin({ pin, x, y, onPress }) {
  const colours = useColours();
  const style = [styles.pin, { left: x - TARGET / 2, top: y - TARGET }];
  const icon = (
    <Ionicons name="location" size={38} color={pin.colour ?? colours.alert} aria-hidden />
  );
  if (!onPress) return <View style={[style, styles.untouchable]}>{icon}</View>;
  return (
    <Pressable role="button" aria-label={pin.title} style={style} onPress={() => onPress(pin.id)}>
      {icon}
    </Pressable>
  );
}

function ZoomButton({ icon, label, onPress }) {
  const colours = useColours();
  const style = [styles.zoomButton, { backgroundColor: colours.card, borderColor: colours.border }];
  return (
    <Pressable role="button" aria-label={label} style={style} onPress={onPress}>
      <Ionicons name={icon} size={22} color={colours.ink} aria-hidden />
    </Pressable>
  );
}

function Viewport({
  width,
  height,
  centre,
  zoom,
  pins = [],
  interactive,
  onPlace,
  onPinPress,
  label,
}) {
  const [middle, setMiddle] = useState(toMetres(centre));
  const [metresAcross, setMetresAcross] = useState(METRES_ACROSS[zoom]);
  const grab = useRef(null);
  const metresPerPoint = metresAcross / Math.min(width, height);
  const left = middle.x - (width / 2) * metresPerPoint;
  const top = middle.y - (height / 2) * metresPerPoint;

  function hold({ nativeEvent: { pageX, pageY } }) {
    grab.current = { pageX, pageY, ...middle };
  }

  function pan({ nativeEvent: { pageX, pageY } }) {
    setMiddle({
      x: grab.current.x - (pageX - grab.current.pageX) * metresPerPoint,
      y: grab.current.y - (pageY - grab.current.pageY) * metresPerPoint,
    });
  }

  function release({ nativeEvent: { pageX, pageY, locationX, locationY } }) {
    if (Math.hypot(pageX - grab.current.pageX, pageY - grab.current.pageY) > TAP_SLOP) return;
    onPlace?.(
      toPlace({ x: left + locationX * metresPerPoint, y: top + locationY * metresPerPoint }),
    );
  }

  const pinsInView = pins
    .map((pin) => {
      const { x, y } = toMetres(pin);
      return { pin, x: (x - left) / metresPerPoint, y: (y - top) / metresPerPoint };
    })
    .filter(({ x, y }) => x >= 0 && x <= width && y >= 0 && y <= height);

  return (
    <>
      <View
        role="img"
        aria-label={label}
        style={StyleSheet.absoluteFill}
        onStartShouldSetResponder={() => Boolean(interactive)}
        onResponderGrant={hold}
        onResponderMove={pan}
        onResponderRelease={release}
      >
        <MapDrawing {...{ left, top, width, height, metresPerPoint }} />
      </View>
      {pinsInView.map((placed) => (
        <Pin key={placed.pin.id} {...placed} onPress={interactive ? onPinPress : undefined} />
      ))}
      {interactive && (
        <View style={styles.zoom}>
          <ZoomButton icon="add" label="Zoom +" onPress={() => setMetresAcross(metresAcross / 2)} />
          <ZoomButton
            icon="remove"
            label="Zoom −"
            onPress={() => setMetresAcross(metresAcross * 2)}
          />
        </View>
      )}
    </>
  );
}

export function VillageMap({ centre, zoom = 'village', interactive, ...rest }) {
  const colours = useColours();
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });

  return (
    <View
      style={[styles.map, { backgroundColor: colours.border }, !interactive && styles.untouchable]}
      onLayout={(event) => setSize(event.nativeEvent.layout)}
    >
      {width > 0 && height > 0 && (
        <Viewport
          key={`${centre.lat} ${centre.lng} ${zoom}`}
          {...{ width, height, centre, zoom, interactive }}
          {...rest}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden', userSelect: 'none' },
  untouchable: { pointerEvents: 'none' },
  pin: {
    position: 'absolute',
    width: TARGET,
    height: TARGET,
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  zoom: { position: 'absolute', right: 12, bottom: 12, gap: 8 },
  zoomButton: {
    width: TARGET,
    height: TARGET,
    borderRadius: 16,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
