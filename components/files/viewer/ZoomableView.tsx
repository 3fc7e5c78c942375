import {
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {Animated, StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {
  NO_ZOOM,
  scaleZoom,
  toggleZoom,
  translateZoom,
  type Size,
  type Zoom,
} from '../../../models/files/zoom';

const ANIMATION = {duration: 200, useNativeDriver: true};

interface ZoomableViewProps {
  frame: Size;
  /** Setting it to false resets the zoom. */
  isZoomed: boolean;
  onZoomedChange: (isZoomed: boolean) => void;
  children: ReactNode;
}

/** Zooms its content by pinch and double tap, and pans it while zoomed. */
export function ZoomableView({
  frame,
  isZoomed,
  onZoomedChange,
  children,
}: ZoomableViewProps): ReactElement {
  const zoomRef = useRef(NO_ZOOM);
  const [scale] = useState(() => new Animated.Value(1));
  const [offset] = useState(() => new Animated.ValueXY());

  useEffect(() => {
    if (!isZoomed && zoomRef.current !== NO_ZOOM) {
      zoomRef.current = NO_ZOOM;
      scale.setValue(1);
      offset.setValue(NO_ZOOM);
    }
  }, [isZoomed, offset, scale]);

  function storeZoom(zoom: Zoom): void {
    zoomRef.current = zoom;
    onZoomedChange(zoom.scale > 1);
  }

  function setZoom(zoom: Zoom): void {
    storeZoom(zoom);
    scale.setValue(zoom.scale);
    offset.setValue(zoom);
  }

  function animateZoom(zoom: Zoom): void {
    storeZoom(zoom);
    Animated.parallel([
      Animated.timing(scale, {...ANIMATION, toValue: zoom.scale}),
      Animated.timing(offset, {...ANIMATION, toValue: zoom}),
    ]).start();
  }

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({scaleChange, focalX: x, focalY: y}) =>
      setZoom(scaleZoom(zoomRef.current, scaleChange, {x, y}, frame)),
    );
  // Disabled at normal size, where a swipe belongs to the pager.
  const pan = Gesture.Pan()
    .runOnJS(true)
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({changeX: x, changeY: y}) =>
      setZoom(translateZoom(zoomRef.current, {x, y}, frame)),
    );
  const doubleTap = Gesture.Tap()
    .runOnJS(true)
    .numberOfTaps(2)
    .maxDistance(20)
    .onStart(point => animateZoom(toggleZoom(zoomRef.current, point, frame)));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View collapsable={false} style={styles.frame}>
        <Animated.View
          style={[
            styles.content,
            {transform: [...offset.getTranslateTransform(), {scale}]},
          ]}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: {flex: 1, overflow: 'hidden'},
  content: {flex: 1},
});
