import { useLocalSearchParams } from "expo-router";
import PinIcon from "lucide-react-native/icons/pin";
import MissingRecordScreen from "../../../components/Gallery/MissingRecordScreen";
import WallBoard from "../../../components/Wall/WallBoard";
import { getWall } from "../../../db/walls";
import { useLiveQuery } from "../../../hooks/useLiveQuery";

export default function WallScreen() {
  const { wallId } = useLocalSearchParams();
  const wall = useLiveQuery(getWall, wallId);
  return wall ? (
    <WallBoard wall={wall} />
  ) : (
    <MissingRecordScreen type="wall" icon={PinIcon} isLoading={wall === undefined} />
  );
}
