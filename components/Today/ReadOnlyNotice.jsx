import { router } from "expo-router";
import BookLockIcon from "lucide-react-native/icons/book-lock";
import NoticeCard from "../common/NoticeCard";
import Touchable from "../common/Touchable";

export default function ReadOnlyNotice() {
  return (
    <Touchable onPress={() => router.push("/paywall")}>
      <NoticeCard
        icon={BookLockIcon}
        message="Your stamps are yours to keep. To make new ones, see the membership plans."
      />
    </Touchable>
  );
}
