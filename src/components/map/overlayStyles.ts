import {StyleSheet} from 'react-native';

/** For views that lie over a map without intercepting its gestures. */
export const overlayStyles = StyleSheet.create({
  controls: {pointerEvents: 'box-none'},
  decoration: {pointerEvents: 'none'},
});
