import PinIcon from "lucide-react-native/icons/pin";
import GalleryScreen from "../../components/Gallery/GalleryScreen";
import WallCard, { MIN_WALL_CARD_WIDTH } from "../../components/Wall/WallCard";
import { listWalls } from "../../db/walls";
import { useLiveQuery } from "../../hooks/useLiveQuery";

export default function WallListScreen() {
  return (
    <GalleryScreen
      type="wall"
      title="Walls"
      records={useLiveQuery(listWalls)}
      card={WallCard}
      minCardWidth={MIN_WALL_CARD_WIDTH}
      icon={PinIcon}
      emptyMessage="Pin up your favorite stamps and arrange them however you like."
    />
  );
}
