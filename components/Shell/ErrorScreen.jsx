import LifeBuoyIcon from "lucide-react-native/icons/life-buoy";
import { DatabaseOpenError } from "../../db/database";
import ActionButton from "../common/ActionButton";
import EmptyState from "../common/EmptyState";
import Screen from "../common/Screen";

const DATABASE_TEXT = {
  title: "We couldn’t open your diary",
  message:
    "Nothing has been erased. Check that your phone has free space and the latest Stamplet, then try again."
};
const RENDER_TEXT = {
  title: "Something went wrong",
  message: "Your stamps are safe. Let’s pick up where you left off."
};

/** The root error boundary. It renders outside the session's providers. */
export default function ErrorScreen({ error, retry }) {
  const text = error instanceof DatabaseOpenError ? DATABASE_TEXT : RENDER_TEXT;
  return (
    <Screen>
      <EmptyState icon={LifeBuoyIcon} {...text}>
        <ActionButton label="Try again" onPress={retry} />
      </EmptyState>
    </Screen>
  );
}
