import { configure } from "@testing-library/react-native";
import { Dimensions } from "react-native";
import "react-native-gesture-handler/jestSetup";

const mockWindow = { x: 0, y: 0, width: 390, height: 844 };

// Screen tests run on fake timers, so this is simulated time.
configure({ asyncUtilTimeout: 5000 });
Dimensions.set({ window: { ...mockWindow, scale: 3, fontScale: 1 } });

jest.mock("react-native-worklets", () => require("react-native-worklets/lib/module/mock"));

// The library's own mock omits useReducedMotion.
jest.mock("react-native-reanimated/mock", () => ({
  ...jest.requireActual("react-native-reanimated/mock"),
  useReducedMotion: () => false
}));

// The preset's mock never sends `onDismiss`, which iOS does once the native modal is gone.
jest.mock("react-native/Libraries/Modal/Modal", () => {
  const { default: Modal } = jest.requireActual("@react-native/jest-preset/jest/mocks/Modal");
  class DismissingModal extends Modal {
    componentDidUpdate(previousProps) {
      if (process.env.EXPO_OS === "ios" && previousProps.visible && !this.props.visible) {
        setTimeout(() => this.props.onDismiss?.());
      }
    }
  }
  return { __esModule: true, default: DismissingModal };
});

// Jest has no layout engine, so FlashList is told the sizes that it would measure.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => mockWindow,
  measureFirstChildLayout: () => mockWindow,
  measureItemLayout: () => ({ ...mockWindow, height: 140 })
}));

// react-native-modal and react-native-draggable-flatlist cause these in nearly every test file.
const LIBRARY_WARNING_PATTERN = /^InteractionManager has been deprecated|outdated JSX transform/;
const logWarning = console.warn;
console.warn = (message, ...details) => {
  if (!LIBRARY_WARNING_PATTERN.test(message)) {
    logWarning(message, ...details);
  }
};
