import { useImperativeHandle, useLayoutEffect, useRef } from "react";
import { Dimensions, StyleSheet, Text, TextInput, useWindowDimensions } from "react-native";

const MIN_FITTED_FONT_SIZE = 4;
const FIT_STEP_RATIO = 0.96;

function isOverflowing(element) {
  // Tall glyphs can exceed their line without any text being cut.
  const tolerance = parseFloat(element.style.fontSize) / 2;
  return (
    element.scrollWidth > element.clientWidth ||
    element.scrollHeight > element.clientHeight + tolerance
  );
}

/** Implements `adjustsFontSizeToFit`, starting from `fontSize`. */
function fitFontSize(element, fontSize) {
  let size = fontSize;
  do {
    element.style.fontSize = `${size}px`;
    size *= FIT_STEP_RATIO;
  } while (size >= MIN_FITTED_FONT_SIZE && isOverflowing(element));
}

function addFontScaling(component) {
  const { render } = component;
  component.render = function ScaledText(props, ref) {
    const { allowFontScaling = true, maxFontSizeMultiplier = Infinity } = props;
    const { fontScale } = useWindowDimensions();
    const multiplier = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier) : 1;
    const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
    const scaledStyle = {
      ...(fontSize && { fontSize: fontSize * multiplier }),
      ...(lineHeight && { lineHeight: lineHeight * multiplier })
    };
    const elementRef = useRef(null);
    useImperativeHandle(ref, () => elementRef.current);
    useLayoutEffect(() => {
      if (props.adjustsFontSizeToFit) {
        // The next frame follows the layout of every other text.
        const element = elementRef.current;
        const frameId = requestAnimationFrame(() => fitFontSize(element, scaledStyle.fontSize));
        return () => cancelAnimationFrame(frameId);
      }
    });
    return render({ ...props, style: [props.style, scaledStyle] }, elementRef);
  };
}

/**
 * Gives react-native-web the phone's font scale and the text props that depend on it. Call it
 * before the first render. Returns `setFontScale(value)`.
 */
export function emulateFontScale() {
  let fontScale = 1;
  // As the first listener, it changes the object that every other listener receives.
  Dimensions.addEventListener("change", ({ window }) => Object.assign(window, { fontScale }));
  [Text, TextInput].forEach(addFontScaling);
  return function setFontScale(value) {
    fontScale = value;
    visualViewport.dispatchEvent(new Event("resize"));
  };
}
