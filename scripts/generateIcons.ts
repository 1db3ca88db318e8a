import { Resvg } from '@resvg/resvg-js';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

type ImageSpec = {
  /** Height of the centred artwork as a fraction of the image's height. */
  artworkScale?: number;
  artworkFile?: string | null;
  hasBackground?: boolean;
  styleFiles?: string[];
  sizePx?: number;
};

const SOURCE_DIRECTORY = path.join(__dirname, '../assets/source');
const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/images');

const CANVAS_SIZE_PX = 1024;
const IOS_SCALE = 0.8;
/** Inside the safe zone, a circle of 66 dp in a layer of 108 dp. */
const ADAPTIVE_SCALE = 0.53;
/** Leaves 1 dp of padding in a 24 dp icon. */
const NOTIFICATION_SCALE = 22 / 24;
/** Inside Android 12's 192 dp circle for an `imageWidth` of up to 200. */
const SPLASH_SCALE = 0.9;

const IMAGE_SPECS: Record<string, ImageSpec> = {
  'icon.png': { artworkScale: IOS_SCALE, hasBackground: true },
  'icon-dark.png': { artworkScale: IOS_SCALE, styleFiles: ['dark.css'] },
  'icon-tinted.png': {
    artworkScale: IOS_SCALE,
    hasBackground: true,
    styleFiles: ['dark.css', 'tinted.css'],
  },
  'adaptive-icon-foreground.png': { artworkScale: ADAPTIVE_SCALE },
  'adaptive-icon-background.png': { artworkFile: null, hasBackground: true },
  'adaptive-icon-monochrome.png': { artworkFile: 'silhouette.svg', artworkScale: ADAPTIVE_SCALE },
  'notification-icon.png': {
    artworkFile: 'silhouette.svg',
    artworkScale: NOTIFICATION_SCALE,
    sizePx: 96,
  },
  'splash-light.png': { artworkScale: SPLASH_SCALE, styleFiles: ['splash-light.css'] },
  'splash-dark.png': { artworkScale: SPLASH_SCALE, styleFiles: ['dark.css'] },
};

function readSource(fileName: string): string {
  return readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8');
}

function composeSvg({
  artworkScale = 1,
  artworkFile = 'mark.svg',
  hasBackground = false,
  styleFiles = [],
  sizePx = CANVAS_SIZE_PX,
}: ImageSpec): string {
  const margin = (CANVAS_SIZE_PX * (1 - artworkScale)) / 2;
  return `
    <svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}"
      viewBox="0 0 ${CANVAS_SIZE_PX} ${CANVAS_SIZE_PX}">
      <style>${styleFiles.map(readSource).join('')}</style>
      ${hasBackground ? readSource('background.svg') : ''}
      <g class="artwork" transform="translate(${margin} ${margin}) scale(${artworkScale})">
        ${artworkFile ? readSource(artworkFile) : ''}
      </g>
    </svg>`;
}

for (const [fileName, spec] of Object.entries(IMAGE_SPECS)) {
  const image = new Resvg(composeSvg(spec), { font: { loadSystemFonts: false } }).render();
  writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), image.asPng());
  console.log(`Wrote ${fileName}`);
}
