// The part of react-native-maps that the app uses. Dragging pans and the mouse
// wheel zooms.
import {
  createContext,
  useContext,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { BaseMap } from './BaseMap';
import {
  INITIAL_CAMERA,
  computeVisibleBounds,
  createProjection,
  fitCamera,
  panCamera,
  zoomCamera,
} from './mapCamera';

const MAX_TAP_DISTANCE = 4;
const WHEEL_PIXELS_PER_ZOOM_LEVEL = 250;
const CREDIT_MARGIN = 8;
// A real map shows streets around one marker. This one needs borders in view.
const SINGLE_MARKER_SCALE = 2600;

const ProjectionContext = createContext(null);

function convertToPosition({ latitude, longitude }) {
  return [longitude, latitude];
}

/** Returns the View props that turn pointer input into camera changes and taps. */
function useMapGestures({ setCamera, onTap }) {
  const drag = useRef(null);
  return {
    onStartShouldSetResponder: () => true,
    onResponderGrant({ nativeEvent: { pageX, pageY } }) {
      drag.current = { pageX, pageY, distance: 0 };
    },
    onResponderMove({ nativeEvent: { pageX, pageY } }) {
      const deltaX = pageX - drag.current.pageX;
      const deltaY = pageY - drag.current.pageY;
      const distance = drag.current.distance + Math.hypot(deltaX, deltaY);
      drag.current = { pageX, pageY, distance };
      setCamera(camera => panCamera(camera, deltaX, deltaY));
    },
    onResponderRelease() {
      if (drag.current.distance <= MAX_TAP_DISTANCE) {
        onTap({ nativeEvent: { action: 'press' } });
      }
    },
    onWheel({ deltaY }) {
      const factor = 2 ** (-deltaY / WHEEL_PIXELS_PER_ZOOM_LEVEL);
      setCamera(camera => zoomCamera(camera, factor));
    },
  };
}

function MapView({
  ref,
  mapPadding,
  userInterfaceStyle,
  onMapReady,
  onLayout,
  onPress,
  style,
  children,
}) {
  const [size, setSize] = useState(null);
  const [camera, setCamera] = useState(INITIAL_CAMERA);
  const gestureProps = useMapGestures({ setCamera, onTap: onPress });
  const projection = size && createProjection(camera, size, mapPadding);

  function moveCenter({ center }) {
    setCamera(({ scale }) => ({ center: convertToPosition(center), scale }));
  }

  useImperativeHandle(ref, () => ({
    animateCamera: moveCenter,
    setCamera: moveCenter,
    fitToCoordinates(coordinates, { edgePadding }) {
      const positions = coordinates.map(convertToPosition);
      const { center, scale } = fitCamera({
        positions,
        size,
        padding: mapPadding,
        edgePadding,
      });
      setCamera({
        center,
        scale: children.length === 1 ? SINGLE_MARKER_SCALE : scale,
      });
    },
  }));

  useEffect(() => {
    onMapReady();
  }, [onMapReady]);

  function handleLayout(event) {
    const { width, height } = event.nativeEvent.layout;
    // The preview collapses a screen that another one covers.
    if (width > 0) {
      setSize({ width, height });
      onLayout(event);
    }
  }

  return (
    <View testID="map" onLayout={handleLayout} style={[styles.map, style]}>
      <View {...gestureProps} style={StyleSheet.absoluteFill}>
        {projection && (
          <BaseMap
            projection={projection}
            bounds={computeVisibleBounds(projection, size)}
            size={size}
            creditY={size.height - mapPadding.bottom - CREDIT_MARGIN}
            colorScheme={userInterfaceStyle}
          />
        )}
      </View>
      <ProjectionContext value={projection}>{children}</ProjectionContext>
    </View>
  );
}

function Marker({ accessibilityLabel, coordinate, zIndex, onPress, children }) {
  const projection = useContext(ProjectionContext);
  const [left, top] = projection?.(convertToPosition(coordinate)) ?? [];
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={[styles.marker, { left, top, zIndex }]}
    >
      {children}
    </Pressable>
  );
}

export const fakeMaps = { MapView, Marker };

const styles = StyleSheet.create({
  map: { overflow: 'clip', userSelect: 'none' },
  marker: {
    position: 'absolute',
    width: 'max-content',
    transform: [{ translateX: '-50%' }, { translateY: '-50%' }],
  },
});
