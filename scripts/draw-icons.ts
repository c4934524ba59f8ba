// Draws the app's icons and splash: the record button's three lines.
import { mkdirSync } from "node:fs";

import sharp from "sharp";

import { PALETTES } from "@/theme/palette/palette";

const FOLDER = "assets/images";
const SIDE = 1024;
const { light, dark } = PALETTES;
const LINES = [
  { height: 0.36, phase: 0 },
  { height: 0.24, phase: 2.1 },
  { height: 0.24, phase: -2.1 },
];

/** Three waves that swell in the middle and meet at both ends. `width` is a share of the side. */
function mark(width: number, colors: string[]) {
  const size = SIDE * width;
  const lines = colors.map((color, line) => {
    const { height, phase } = LINES[line];
    const points = Array.from({ length: 241 }, (_, step) => {
      const along = step / 240;
      const swell = Math.sin(Math.PI * along) ** 2;
      const y = swell * height * Math.sin(3 * Math.PI * (along - 0.5) + phase);
      return `${SIDE / 2 + (along - 0.5) * size},${SIDE / 2 + y * size}`;
    });
    return `<polyline points="${points.join(" ")}" fill="none" stroke="${color}" stroke-width="${size * 0.062}" stroke-linecap="round" stroke-linejoin="round"/>`;
  });
  return lines.reverse().join("");
}

const ground = (corner = 0) =>
  `<rect width="${SIDE}" height="${SIDE}" rx="${corner}" fill="${dark.card}"/>`;
const colored = [light.accent, light.cyan, light.orange];
const onDark = ["#6F88FF", light.cyan, light.orange];
const white = ["#FFFFFF"];

const PICTURES = {
  icon: { side: SIDE, drawing: ground() + mark(0.72, onDark) },
  // Android crops these two to the middle 61%.
  "adaptive-icon": { side: SIDE, drawing: mark(0.52, onDark) },
  "monochrome-icon": { side: SIDE, drawing: mark(0.52, white) },
  "notification-icon": { side: 96, drawing: mark(0.9, white) },
  splash: { side: 600, drawing: mark(0.62, colored) },
  favicon: { side: 64, drawing: ground(SIDE / 4.5) + mark(0.8, onDark) },
};

mkdirSync(FOLDER, { recursive: true });
for (const [name, { side, drawing }] of Object.entries(PICTURES)) {
  const picture = sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${SIDE}" height="${SIDE}">${drawing}</svg>`,
    ),
  ).resize(side);
  // The App Store refuses an icon with an alpha channel.
  void (name === "icon" ? picture.removeAlpha() : picture).toFile(
    `${FOLDER}/${name}.png`,
  );
}
