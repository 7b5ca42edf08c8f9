import PlusIcon from "lucide-react-native/icons/plus";
import { useEffect, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import DraggableFlatList, { ScaleDecorator } from "react-native-draggable-flatlist";
import { useReducedMotion } from "react-native-reanimated";
import { GUTTERS } from "../../constants/theme";
import { useTheme } from "../../hooks/useTheme";
import { playDragStartHaptic } from "../../services/haptics";
import { PAGE_CANVAS } from "../../utils/canvas/canvasGeometry";
import Touchable from "../common/Touchable";
import PageThumbnail, { THUMBNAIL_CELL_WIDTH, THUMBNAIL_WIDTH } from "./PageThumbnail";

// The drag competes with the strip's scroll view: a shorter distance would take its touches, and a
// longer one can lose a lifted page to it.
const DRAG_ACTIVATION_DISTANCE = 10;

const getItemLayout = (_, index) => ({
  index,
  length: THUMBNAIL_CELL_WIDTH,
  offset: index * THUMBNAIL_CELL_WIDTH
});

/** Thumbnails that open and reorder pages. `onMove(pageId, index)` resolves to whether it saved. */
export default function PageStrip({
  pageIds,
  currentPageId,
  signatureStrokes,
  onOpen,
  onMove,
  onAdd
}) {
  const { colors } = useTheme();
  const isAnimated = !useReducedMotion();
  const listRef = useRef(null);
  // The list needs the new order as soon as a page is dropped, before the query returns it.
  const [drop, setDrop] = useState(null);
  const displayedIds = drop?.previousIds === pageIds ? drop.pageIds : pageIds;
  const currentIndex = pageIds.indexOf(currentPageId);

  const scrollToCurrentPage = () =>
    listRef.current?.scrollToIndex({
      index: currentIndex,
      viewPosition: 0.5,
      animated: isAnimated
    });
  useEffect(scrollToCurrentPage, [currentIndex, isAnimated]);

  async function dropPage({ data, from, to }) {
    if (from !== to) {
      setDrop({ previousIds: pageIds, pageIds: data });
      if (!(await onMove(data[to], to))) {
        setDrop(null);
      }
    }
  }

  function renderThumbnail({ item: pageId, drag }) {
    return (
      <ScaleDecorator activeScale={1.08}>
        <PageThumbnail
          pageId={pageId}
          index={displayedIds.indexOf(pageId)}
          pageCount={pageIds.length}
          isCurrent={pageId === currentPageId}
          signatureStrokes={signatureStrokes}
          onPress={() => onOpen(pageId)}
          onLongPress={drag}
          onMove={(index) => onMove(pageId, index)}
        />
      </ScaleDecorator>
    );
  }

  return (
    <View style={styles.strip}>
      <DraggableFlatList
        ref={listRef}
        horizontal
        data={displayedIds}
        keyExtractor={(pageId) => pageId}
        renderItem={renderThumbnail}
        getItemLayout={getItemLayout}
        windowSize={3}
        activationDistance={DRAG_ACTIVATION_DISTANCE}
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={scrollToCurrentPage}
        onDragBegin={playDragStartHaptic}
        onDragEnd={dropPage}
        containerStyle={[styles.list, { width: pageIds.length * THUMBNAIL_CELL_WIDTH }]}
        contentContainerStyle={styles.content}
      />
      <Touchable aria-label="Add page" onPress={() => onAdd()} style={styles.addTarget}>
        <View style={[styles.addOutline, { borderColor: colors.textMuted }]}>
          <PlusIcon size={18} color={colors.textMuted} />
        </View>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: "row",
    justifyContent: "center",
    marginTop: 8,
    marginHorizontal: GUTTERS.card
  },
  list: { flexShrink: 1 },
  content: { paddingTop: 4 },
  addTarget: { width: THUMBNAIL_CELL_WIDTH, alignItems: "center", paddingTop: 8 },
  addOutline: {
    width: THUMBNAIL_WIDTH,
    height: THUMBNAIL_WIDTH / PAGE_CANVAS.aspectRatio,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderStyle: "dashed",
    borderRadius: 6
  }
});
