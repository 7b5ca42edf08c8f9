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

// Jest has no layout engine, so FlashList is told the sizes that it would measure.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => mockWindow,
  measureFirstChildLayout: () => mockWindow,
  measureItemLayout: () => ({ ...mockWindow, height: 140 })
}));
