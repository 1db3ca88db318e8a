import { Resvg } from '@resvg/resvg-js';
import { readFileSync } from 'node:fs';
import path from 'node:path';

/** `radius` is the distance from the centre as a fraction of the image's width. */
type Pixel = { red: number; green: number; blue: number; alpha: number; radius: number };

const SAMPLE_SIZE_PX = 96;

function readImage(name: string): Buffer {
  return readFileSync(path.join(__dirname, `../assets/images/${name}.png`));
}

/** Returns premultiplied pixels of the image, sampled at `SAMPLE_SIZE_PX`. */
function readPixels(name: string): Pixel[] {
  const size = `width="${SAMPLE_SIZE_PX}" height="${SAMPLE_SIZE_PX}"`;
  const dataUrl = `data:image/png;base64,${readImage(name).toString('base64')}`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" ${size}>
    <image ${size} image-rendering="optimizeSpeed" href="${dataUrl}"/>
  </svg>`;
  const { pixels } = new Resvg(svg, { font: { loadSystemFonts: false } }).render();

  return Array.from({ length: SAMPLE_SIZE_PX ** 2 }, (_, index) => {
    const [red, green, blue, alpha] = pixels.subarray(index * 4, index * 4 + 4);
    const x = (index % SAMPLE_SIZE_PX) / SAMPLE_SIZE_PX;
    const y = Math.floor(index / SAMPLE_SIZE_PX) / SAMPLE_SIZE_PX;
    return { red, green, blue, alpha, radius: Math.hypot(x - 0.5, y - 0.5) };
  });
}

test.each([
  ['icon', 1024],
  ['icon-dark', 1024],
  ['icon-tinted', 1024],
  ['adaptive-icon-foreground', 1024],
  ['adaptive-icon-background', 1024],
  ['adaptive-icon-monochrome', 1024],
  ['notification-icon', 96],
  ['splash-light', 1024],
  ['splash-dark', 1024],
])('%s is a square of %i px', (name, sizePx) => {
  const image = readImage(name);

  expect([image.readUInt32BE(16), image.readUInt32BE(20)]).toEqual([sizePx, sizePx]);
});

test.each(['icon', 'icon-tinted', 'adaptive-icon-background'])('%s is opaque', (name) => {
  expect(readPixels(name).find(({ alpha }) => alpha < 255)).toBeUndefined();
});

test('icon-dark has a transparent background', () => {
  expect(readPixels('icon-dark')[0]).toMatchObject({ alpha: 0 });
});

test('icon-tinted is greyscale', () => {
  const pixels = readPixels('icon-tinted');

  expect(pixels.find(({ red, green, blue }) => red !== green || red !== blue)).toBeUndefined();
});

test('notification-icon is white on a transparent background', () => {
  const pixels = readPixels('notification-icon');

  expect(pixels[0]).toMatchObject({ alpha: 0 });
  expect(
    pixels.find(({ red, green, blue, alpha }) => Math.min(red, green, blue) < alpha),
  ).toBeUndefined();
});

test.each([
  ['adaptive-icon-foreground', 66 / 108],
  ['adaptive-icon-monochrome', 66 / 108],
  ['splash-light', 192 / 200],
  ['splash-dark', 192 / 200],
])('%s stays inside its circular safe zone', (name, safeDiameter) => {
  const visiblePixels = readPixels(name).filter(({ alpha }) => alpha > 0);

  expect(visiblePixels).not.toHaveLength(0);
  expect(visiblePixels.find(({ radius }) => radius > safeDiameter / 2)).toBeUndefined();
});
