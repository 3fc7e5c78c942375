import type {ReactNode} from 'react';
import {
  Dimensions,
  StyleSheet,
  Text,
  TextInput,
  type TextProps,
} from 'react-native';

interface ForwardRefComponent {
  render: (props: TextProps, ref: unknown) => ReactNode;
}

/**
 * react-native-web reports the browser window's size and has no font scale, and
 * neither can be configured. This overrides both, before the first render.
 */
export function emulateDisplay(fontScale: number): void {
  function overrideDimensions(): void {
    const {offsetWidth: width, offsetHeight: height} = document.documentElement;
    Object.assign(Dimensions.get('window'), {width, height, fontScale});
  }
  overrideDimensions();
  Dimensions.addEventListener('change', overrideDimensions);

  if (fontScale === 1) {
    return;
  }
  for (const component of [
    Text,
    TextInput,
  ] as unknown as ForwardRefComponent[]) {
    const {render} = component;
    component.render = (props, ref) => render(scaleText(props, fontScale), ref);
  }
}

function scaleText(props: TextProps, fontScale: number): TextProps {
  if (props.allowFontScaling === false) {
    return props;
  }
  const scale = Math.min(fontScale, props.maxFontSizeMultiplier || Infinity);
  const {fontSize, lineHeight} = StyleSheet.flatten([props.style]);
  const scaledStyle = {
    fontSize: fontSize && fontSize * scale,
    lineHeight: lineHeight && lineHeight * scale,
  };
  return {...props, style: [props.style, scaledStyle]};
}
