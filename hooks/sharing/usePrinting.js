import { useDatabase } from "../../contexts/DatabaseContext";
import { useFileSharing } from "../../contexts/FileSharingContext";
import { useServices } from "../../contexts/ServicesContext";
import { buildMonthDocument, buildScrapbookDocument, PAPER_SIZE } from "../../print/printDocuments";
import { buildFileName } from "../../utils/fileNames";

/**
 * Returns `printMonth(month)` and `printScrapbook(scrapbookId)`. Each opens a PDF in the share
 * sheet, from where it can be printed or saved.
 */
export function usePrinting() {
  const database = useDatabase();
  const services = useServices();
  const prepareAndShareFile = useFileSharing();

  function shareDocument(buildDocument, subject) {
    return prepareAndShareFile("PDF", async ({ signal }) => {
      const document = await buildDocument(services, database, subject, signal);
      return (
        document && {
          uri: await services.renderer.createPdf(document.html, PAPER_SIZE),
          fileName: buildFileName(document.title, "pdf"),
          mimeType: "application/pdf"
        }
      );
    });
  }

  return {
    printMonth: (month) => shareDocument(buildMonthDocument, month),
    printScrapbook: (scrapbookId) => shareDocument(buildScrapbookDocument, scrapbookId)
  };
}
