import { addPage, addTextToPage } from "../db/pages";
import { createScrapbook, renameScrapbook } from "../db/scrapbooks";
import { createFullDiary } from "../test/helpers/archives";
import { addTestStamp, createTestDiary } from "../test/helpers/diary";
import { PhotoNotDownloadedError } from "./localPhotos";
import { buildMonthDocument, buildScrapbookDocument } from "./printDocuments";

const buildMarch = ({ services, database }) => buildMonthDocument(services, database, "2027-03");
const buildScrapbook = ({ services, database, scrapbookId }) =>
  buildScrapbookDocument(services, database, scrapbookId);
const countPages = (html) => html.match(/<section class="paper-page">/g).length;

describe("a month", () => {
  test("numbers its stamps", async () => {
    const { html } = await buildMarch(await createFullDiary());

    expect(html.match(/No\. \d+ \/ Mar/g)).toEqual(["No. 1 / Mar", "No. 2 / Mar"]);
  });

  test.each(["Прогулянка", "海辺の散歩", "نزهة على الشاطئ", "👨‍👩‍👧‍👦"])(
    "keeps the caption %s as text",
    async (caption) => {
      const diary = await createTestDiary();
      await addTestStamp(diary, { caption });

      expect((await buildMarch(diary)).html).toContain(`dir="auto">${caption}</p>`);
    }
  );

  test("inlines its photos, which iOS cannot load from files", async () => {
    const { html } = await buildMarch(await createFullDiary());

    expect(html.match(/src="data:image\/jpeg/g)).toHaveLength(2);
  });

  test.each([
    [16, 1],
    [17, 2]
  ])("with %i stamps has %i pages", async (stampCount, expectedPageCount) => {
    const diary = await createTestDiary();
    for (let index = 0; index < stampCount; index += 1) {
      await addTestStamp(diary);
    }

    expect(countPages((await buildMarch(diary)).html)).toBe(expectedPageCount);
  });

  test("without stamps has no document", async () => {
    expect(await buildMarch(await createTestDiary())).toBeNull();
  });

  test("is refused while a photo has not been downloaded", async () => {
    const diary = await createFullDiary();
    diary.services.photoStorage.files.clear();
    await diary.database.write(({ execute }) => execute("UPDATE stamps SET photo_remote_key = id"));

    await expect(buildMarch(diary)).rejects.toThrow(PhotoNotDownloadedError);
  });
});

describe("a scrapbook", () => {
  test("has one paper page for each page", async () => {
    const diary = await createFullDiary();
    await addPage(diary.database, diary.scrapbookId, diary.services.createId());

    expect(countPages((await buildScrapbook(diary)).html)).toBe(2);
  });

  test("draws the signature", async () => {
    const { html } = await buildScrapbook(await createFullDiary());

    expect(html).toContain('aria-label="Signature"');
  });

  test("keeps markup in its title and captions as text", async () => {
    const diary = await createFullDiary();
    await renameScrapbook(diary.database, diary.scrapbookId, "</title><b>");
    await addTextToPage(diary.database, diary.pageId, "<b>bold</b>");

    expect((await buildScrapbook(diary)).html).not.toContain("<b>");
  });

  test("with only empty pages has no document", async () => {
    const diary = await createTestDiary();
    const scrapbookId = await createScrapbook(diary.database, "Empty");

    expect(await buildScrapbook({ ...diary, scrapbookId })).toBeNull();
  });
});
