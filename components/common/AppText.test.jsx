import { render, screen } from "@testing-library/react-native";
import { TEXT_VARIANTS } from "../../constants/theme";
import AppText from "./AppText";

test("uses the line height of its variant", () => {
  render(<AppText variant="title">Collection</AppText>);

  expect(screen.getByText("Collection")).toHaveStyle({
    lineHeight: TEXT_VARIANTS.title.lineHeight
  });
});

test("has no fixed line height when it shrinks to fit", () => {
  render(
    <AppText variant="title" adjustsFontSizeToFit>
      Collection
    </AppText>
  );

  expect(screen.getByText("Collection")).not.toHaveStyle({
    lineHeight: TEXT_VARIANTS.title.lineHeight
  });
});
