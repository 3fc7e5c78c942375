import 'react-native-gesture-handler/jestSetup';
// Jest has no layout engine, and FlashList renders no row without a measured size.
import '@shopify/flash-list/jestSetup';
