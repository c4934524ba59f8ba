import { SHIPPED_PACKAGES } from "@/scripts/shipped-packages";

import { CREDITS, licenceParagraphs } from "./credits";

test("every shipped package is credited with its licence text; `npm run credits` mends this", () => {
  const credited = CREDITS.libraries.filter(
    (library) => licenceParagraphs(library).join(" ").length > 400,
  );
  expect(credited.map(({ title }) => title)).toEqual(SHIPPED_PACKAGES);
});

test("a work with no text of its own gets the standard one, under its holder", () => {
  const [notice, grant] = licenceParagraphs({
    title: "An engine",
    licence: "MIT",
    holder: "Its makers",
  });
  expect(notice).toBe("Copyright © Its makers");
  expect(grant).toMatch(/^Permission is hereby granted, .* conditions:$/);
});
