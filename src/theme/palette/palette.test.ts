import { PALETTES, voiceColors } from "./palette";

const channels = (hex) =>
  [...hex.matchAll(/\w\w/g)].map(([pair]) => parseInt(pair, 16) / 255);

function over(color, ground) {
  const top = channels(color);
  const under = channels(ground);
  const alpha = top[3] ?? 1;
  return under.map((value, index) => top[index] * alpha + value * (1 - alpha));
}

const luminance = (rgb) =>
  rgb.reduce(
    (sum, value, index) =>
      sum +
      [0.2126, 0.7152, 0.0722][index] *
        (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4),
    0,
  );

function contrast(ink, fill, ground) {
  const [a, b] = [channels(ink), over(fill, ground)].map(
    (rgb) => luminance(rgb) + 0.05,
  );
  return Math.max(a / b, b / a);
}

test.each(["light", "dark"])(
  "every ink keeps 4.5:1 on its grounds in the %s scheme",
  (scheme) => {
    const palette = PALETTES[scheme];
    const pairs = [
      ...["ink", "softInk", "faintInk"].flatMap((ink) =>
        [palette.page, palette.card, palette.inset].map((fill) => [
          palette[ink],
          fill,
        ]),
      ),
      ...["accent", "good", "caution", "danger"].map((status) => [
        palette[`${status}Ink`],
        palette[`${status}Wash`],
      ]),
      ...[0, 1, 2, 3, 4, 5]
        .map((index) => voiceColors(index, scheme))
        .map(({ ink, wash }) => [ink, wash]),
      [palette.accentInk, palette.highlight],
      [palette.softInk, palette.highlight],
      [palette.dangerInk, palette.raised],
      [palette.softInk, palette.fill],
      [palette.onAccent, palette.accent],
      [palette.onInverted, palette.inverted],
    ];
    expect(
      pairs.filter(([ink, fill]) =>
        [palette.page, palette.card].some(
          (ground) => contrast(ink, fill, ground) < 4.5,
        ),
      ),
    ).toEqual([]);
  },
);
