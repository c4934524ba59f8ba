import type { Picture } from "@/native";
import { bytesOf, eachPaced } from "@/utils";

/** A rectangle about its centre. `angle` is the direction of its width, clockwise from the right. */
export interface Area {
  x: number;
  y: number;
  width: number;
  height: number;
  angle: number;
}

const wordsOf = ({ rgba }: Picture) => {
  const { buffer, byteOffset, length } =
    rgba.byteOffset % 4 ? new Uint8Array(rgba) : rgba;
  return new Int32Array(buffer, byteOffset, length / 4);
};

const rowsOf = (height: number) => ({ length: height });

/** The area, straightened and stretched to the given size. Red and blue are blended together, for speed. */
export async function cutOut(
  picture: Picture,
  area: Area,
  width: number,
  height: number,
): Promise<Picture> {
  const from = wordsOf(picture);
  const to = new Int32Array(width * height);
  const stride = picture.width;
  const lastX = picture.width - 1.001;
  const lastY = picture.height - 1.001;
  const cos = Math.cos(area.angle);
  const sin = Math.sin(area.angle);
  const stepX = (cos * area.width) / width;
  const stepY = (sin * area.width) / width;

  await eachPaced(rowsOf(height), (_, row) => {
    const drop = ((row + 0.5) / height - 0.5) * area.height;
    let x = area.x - 0.5 - sin * drop - (stepX * (width - 1)) / 2;
    let y = area.y - 0.5 + cos * drop - (stepY * (width - 1)) / 2;
    for (
      let i = row * width, end = i + width;
      i < end;
      i++, x += stepX, y += stepY
    ) {
      const fineX = ((x > lastX ? lastX : x < 0 ? 0 : x) * 8) | 0;
      const fineY = ((y > lastY ? lastY : y < 0 ? 0 : y) * 8) | 0;
      const at = (fineY >> 3) * stride + (fineX >> 3);
      const a = from[at],
        b = from[at + 1],
        c = from[at + stride],
        d = from[at + stride + 1];
      const wd = (fineX & 7) * (fineY & 7);
      const wb = (fineX & 7) * 8 - wd,
        wc = (fineY & 7) * 8 - wd,
        wa = 64 - wb - wc - wd;
      const redBlue =
        (a & 0xff00ff) * wa +
        (b & 0xff00ff) * wb +
        (c & 0xff00ff) * wc +
        (d & 0xff00ff) * wd;
      const green =
        (a & 0xff00) * wa +
        (b & 0xff00) * wb +
        (c & 0xff00) * wc +
        (d & 0xff00) * wd;
      to[i] =
        ((redBlue >> 6) & 0xff00ff) | ((green >> 6) & 0xff00) | 0xff000000;
    }
  });
  return { width, height, rgba: bytesOf(to) };
}

export const resized = (picture: Picture, width: number, height: number) =>
  cutOut(
    picture,
    {
      x: picture.width / 2,
      y: picture.height / 2,
      width: picture.width,
      height: picture.height,
      angle: 0,
    },
    width,
    height,
  );

/** Paints what is transparent white, in place: a scan's ink is often black on nothing. */
export async function onWhite(picture: Picture) {
  const { rgba, width, height } = picture;
  const words = wordsOf(picture);
  await eachPaced(rowsOf(height), (_, row) => {
    for (let i = row * width, end = i + width; i < end; i++)
      if (words[i] >= 0) words[i] = -1;
  });
  return {
    width,
    height,
    rgba: words.buffer === rgba.buffer ? rgba : bytesOf(words),
  };
}
