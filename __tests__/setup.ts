import {act} from 'react';
import 'react-native-gesture-handler/jestSetup';
// Jest has no layout engine, and FlashList renders no row without a measured size.
import '@shopify/flash-list/jestSetup';

// FlashList and Animated set state in animation frames, which no test can wrap in act().
const requestFrame = globalThis.requestAnimationFrame;
globalThis.requestAnimationFrame = callback =>
  requestFrame(time => {
    if (globalThis.IS_REACT_ACT_ENVIRONMENT) {
      act(() => {
        callback(time);
      });
    } else {
      callback(time);
    }
  });
