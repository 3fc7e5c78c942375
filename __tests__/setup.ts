import {act} from 'react';
import 'react-native-gesture-handler/jestSetup';
// Jest has no layout engine, and FlashList renders no row without a measured size.
import '@shopify/flash-list/jestSetup';

// FlashList, Animated and the tab navigator set state from timers and animation
// frames, which no test can wrap in act(). Jest's frames are built on setTimeout.
const startTimer = globalThis.setTimeout;
globalThis.setTimeout = (callback, delayMs, ...callbackArguments) =>
  startTimer(() => {
    if (globalThis.IS_REACT_ACT_ENVIRONMENT) {
      act(() => {
        callback(...callbackArguments);
      });
    } else {
      callback(...callbackArguments);
    }
  }, delayMs);
