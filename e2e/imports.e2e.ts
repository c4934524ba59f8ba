import {
  docx,
  japaneseAt,
  pdf,
  pictureOf,
  wordParagraph,
} from "@/test-utils/import-samples/import-samples";
import { hasTestModel, testModels } from "@/test-utils/test-models/test-models";

import { openApp } from "./harness";

type App = Awaited<ReturnType<typeof openApp>>;

async function pick(
  { page }: App,
  way: string,
  files: Record<string, string | Uint8Array>,
) {
  const chooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: way }).click();
  await (
    await chooser
  ).setFiles(
    Object.entries(files).map(([name, content]) => ({
      name,
      mimeType: "",
      buffer: Buffer.from(content),
    })),
  );
}

const row = ({ page }: App, name: RegExp) => page.getByRole("button", { name });

const withPhotoModel = hasTestModel("photo") ? test : test.skip;

withPhotoModel(
  "acceptance check 10: a photo of an English sign becomes a record with its text and its picture",
  async () => {
    const app = await openApp({
      route: "/import",
      ...(await testModels("photo")),
    });
    const sign = await (
      await pictureOf("Visitor Parking\nNorth Entrance")
    )
      .jpeg()
      .toBuffer();
    await pick(app, "Photos and videos", { "IMG_0412.jpg": sign });
    await row(app, /IMG_0412.*Ready to read/).click();

    await app.page.getByText("North Entrance").last().waitFor();
    await app.page.waitForFunction(() =>
      [...document.images].some(
        (image) => image.src.includes("picture.jpg") && image.naturalWidth > 0,
      ),
    );
    expect(
      await app.device.database.query("SELECT type, status FROM records"),
    ).toEqual([{ type: "photo_text", status: "ready" }]);
    expect([...app.errors, ...app.outsideRequests]).toEqual([]);
  },
);

test("several files at once: each gets its own result, with repeats and failures named", async () => {
  const app = await openApp({ route: "/import" });
  const chat =
    "25/03/2024, 09:15 - Ana: Are we still meeting on Friday?\n25/03/2024, 09:16 - Ben: Yes, at the station.";
  await pick(app, "Files", {
    "Friday plans.txt": chat,
    "Same again.txt": chat,
    "Lease.docx": docx(
      wordParagraph("The rent is due on the first of the month."),
    ),
    "Minutes.pdf": pdf([japaneseAt(72, 700, "東京で会議があります")]),
    "Broken.pdf": pdf(["cut"]).subarray(0, 300),
  });
  await row(app, /Friday plans.*Ready to read/).waitFor();
  await row(app, /Friday plans.*Already in your diary/).waitFor();
  await row(app, /Lease.*Ready to read/).waitFor();
  await row(app, /Broken.*damaged or was cut off/).waitFor();
  await row(app, /Minutes.*Ready to read/).waitFor();
  expect(await app.accessFaults()).toEqual([]);

  await row(app, /Minutes/).click();
  await app.page.getByText("東京で会議があります").last().waitFor();
  expect([...app.errors, ...app.outsideRequests]).toEqual([]);
});

test("pasted text becomes a record, and a link in it is not fetched", async () => {
  const app = await openApp({ route: "/import" });
  await row(app, /Type or paste text/).click();
  await app.page
    .getByRole("textbox")
    .fill("Call the plumber <b>today</b> https://example.com/plumber");
  await app.page.getByRole("button", { name: "Save" }).click();
  await row(app, /Text.*Ready to read/).click();
  await app.page.getByText("Call the plumber <b>today</b>").last().waitFor();
  expect([...app.errors, ...app.outsideRequests]).toEqual([]);
});

test("a chat stands under each of its days, and a document's date can be changed", async () => {
  const app = await openApp({ route: "/import", timeZone: "UTC" });
  await pick(app, "Files", {
    "House.txt":
      "13/01/2024, 09:00 - Ana: Hello there\n20/03/2024, 10:00 - Ben: We sold the house",
    "2024-05-06 Minutes.txt": "The roof is to be mended.",
  });
  await row(app, /House.*Ready to read/).waitFor();
  await row(app, /Minutes.*Ready to read/).click();
  await row(app, /More/).click();
  await app.page.getByText("Change the date").click();
  await row(app, /May 2, 2024/).click();
  await app.page
    .getByText(/May 2, 2024/)
    .last()
    .waitFor();

  await app.page.goto(new URL("/", app.page.url()).href);
  await app.page.getByText(/May 2, 2024/).waitFor();
  await app.page.getByText(/Mar 20, 2024/).waitFor();
  await app.page.getByText(/Jan 13, 2024/).waitFor();
  await app.page.getByText("We sold the house", { exact: true }).click();
  await app.page.getByText("Hello there").last().waitFor();
  expect([...app.errors, ...app.outsideRequests]).toEqual([]);
});
