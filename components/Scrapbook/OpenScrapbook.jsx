import ArrowLeftIcon from "lucide-react-native/icons/arrow-left";
import ArrowRightIcon from "lucide-react-native/icons/arrow-right";
import BookOpenIcon from "lucide-react-native/icons/book-open";
import EllipsisIcon from "lucide-react-native/icons/ellipsis";
import FileXIcon from "lucide-react-native/icons/file-x";
import PlusIcon from "lucide-react-native/icons/plus";
import PrinterIcon from "lucide-react-native/icons/printer";
import ShareIcon from "lucide-react-native/icons/share";
import { useNamedRecordActions } from "../../hooks/browse/useNamedRecordActions";
import { useScrapbookPages } from "../../hooks/canvas/useScrapbookPages";
import { usePictureSharing } from "../../hooks/sharing/usePictureSharing";
import { usePrinting } from "../../hooks/sharing/usePrinting";
import { useActionMenu } from "../../hooks/useActionMenu";
import { useDisabledBackSwipe } from "../../hooks/useDisabledBackSwipe";
import ActionButton from "../common/ActionButton";
import EmptyState from "../common/EmptyState";
import IconAction from "../common/IconAction";
import Screen from "../common/Screen";
import BarHeader from "../Header/BarHeader";
import { navigateBack } from "../Shell/navigation";
import PageEditor from "./PageEditor";

export default function OpenScrapbook({ scrapbook: { id, title, pageIds } }) {
  const showActionMenu = useActionMenu();
  const { sharePage } = usePictureSharing();
  const { printScrapbook } = usePrinting();
  const { buildMenuActions } = useNamedRecordActions("scrapbook");
  const pages = useScrapbookPages(id, pageIds);
  const hasPages = pageIds.length > 0;
  useDisabledBackSwipe();

  const moveActions = [
    { label: "Move page earlier", icon: ArrowLeftIcon, index: pages.pageIndex - 1 },
    { label: "Move page later", icon: ArrowRightIcon, index: pages.pageIndex + 1 }
  ]
    .filter(({ index }) => index >= 0 && index < pageIds.length)
    .map(({ index, ...action }) => ({
      ...action,
      onPress: () => pages.reorderPage(pages.pageId, index)
    }));

  function showMenu() {
    const [renameAction, deleteAction] = buildMenuActions(id, title, {
      runEdit: pages.runEdit,
      onDeleted: navigateBack
    });
    const actions = hasPages
      ? [
          { label: "Share page", icon: ShareIcon, onPress: () => sharePage(id, pages.pageId) },
          ...moveActions,
          { label: "Print scrapbook", icon: PrinterIcon, onPress: () => printScrapbook(id) },
          renameAction,
          {
            label: "Delete page",
            icon: FileXIcon,
            isDestructive: true,
            onPress: pages.requestPageDeletion
          },
          deleteAction
        ]
      : [renameAction, deleteAction];
    showActionMenu({ title, actions });
  }

  const header = (
    <BarHeader title={title}>
      <IconAction icon={EllipsisIcon} label="Scrapbook options" onPress={showMenu} />
    </BarHeader>
  );

  return (
    <Screen header={header}>
      {hasPages ? (
        <PageEditor pages={pages} />
      ) : (
        <EmptyState icon={BookOpenIcon} title="No pages yet" message="Every book starts with one.">
          <ActionButton label="Add page" icon={PlusIcon} onPress={pages.appendPage} />
          {pages.canUndo && (
            <ActionButton label="Undo" variant="secondary" onPress={pages.undoEdit} />
          )}
        </EmptyState>
      )}
    </Screen>
  );
}
