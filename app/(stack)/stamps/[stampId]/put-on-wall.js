import { router, useLocalSearchParams } from "expo-router";
import PinIcon from "lucide-react-native/icons/pin";
import PlusIcon from "lucide-react-native/icons/plus";
import ActionButton from "../../../../components/common/ActionButton";
import IconAction from "../../../../components/common/IconAction";
import Screen from "../../../../components/common/Screen";
import GalleryGrid from "../../../../components/Gallery/GalleryGrid";
import BarHeader from "../../../../components/Header/BarHeader";
import EmptyListState from "../../../../components/Sync/EmptyListState";
import WallCard, { MIN_WALL_CARD_WIDTH } from "../../../../components/Wall/WallCard";
import { useDatabase } from "../../../../contexts/DatabaseContext";
import { listStampPlacements } from "../../../../db/placements";
import { listWalls, putStampOnWall } from "../../../../db/walls";
import { useNamedRecordActions } from "../../../../hooks/browse/useNamedRecordActions";
import { useLiveQuery } from "../../../../hooks/useLiveQuery";
import { useWriteGuard } from "../../../../hooks/useWriteGuard";

export default function PutOnWallScreen() {
  const { stampId } = useLocalSearchParams();
  const database = useDatabase();
  const guardWrite = useWriteGuard();
  const { requestCreation } = useNamedRecordActions("wall");
  const walls = useLiveQuery(listWalls);
  const placements = useLiveQuery(listStampPlacements, [stampId]);

  function chooseWall(wallId) {
    return guardWrite(async () => {
      await putStampOnWall(database, wallId, stampId);
      router.replace(`/walls/${wallId}`);
    });
  }

  async function chooseNewWall() {
    const wallId = await requestCreation();
    if (wallId) {
      await chooseWall(wallId);
    }
  }

  const header = (
    <BarHeader title="Put on a wall" isCloseButton>
      <IconAction icon={PlusIcon} label="New wall" onPress={chooseNewWall} />
    </BarHeader>
  );

  return (
    <Screen header={header}>
      <GalleryGrid
        records={placements && walls}
        minCardWidth={MIN_WALL_CARD_WIDTH}
        renderCard={(wall, width) => (
          <WallCard
            record={wall}
            width={width}
            detail={placements.walls.some(({ id }) => id === wall.id) ? "Already here" : undefined}
            onPress={() => chooseWall(wall.id)}
          />
        )}
        emptyState={
          <EmptyListState icon={PinIcon} title="No walls yet" message="Start one with this stamp.">
            <ActionButton label="Start a wall" icon={PlusIcon} onPress={chooseNewWall} />
          </EmptyListState>
        }
      />
    </Screen>
  );
}
