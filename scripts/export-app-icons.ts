/** Writes the app icons in assets/images. The mark is a steering wheel under a shop awning. */
import sharp from 'sharp';

import { colors } from '../src/constants/colors';

const CANVAS_SIZE = 1024;

function drawMark(stripeColor: string, wheelColor: string): string {
  const stripes = [0, 1, 2, 3, 4].map((index) => {
    const topLeft = 272 + index * 96;
    const bottomLeft = 202 + index * 124;
    const path = `M${topLeft} 190h96L${bottomLeft + 124} 330a62 62 0 0 1 -124 0Z`;
    return `<path d="${path}" fill="${index % 2 === 0 ? stripeColor : wheelColor}"/>`;
  });
  return `${stripes.join('')}
    <g fill="none" stroke="${wheelColor}" stroke-width="52">
      <circle cx="512" cy="648" r="184"/>
      <path d="M332 640q180 -44 360 0M512 640v190"/>
    </g>
    <circle cx="512" cy="642" r="66" fill="${wheelColor}"/>`;
}

function drawBackground(cornerRadius: number): string {
  return `<linearGradient id="background" x2="0" y2="1">
      <stop stop-color="${colors.action}"/><stop offset="1" stop-color="${colors.plateBand}"/>
    </linearGradient>
    <rect width="${CANVAS_SIZE}" height="${CANVAS_SIZE}" rx="${cornerRadius}" fill="url(#background)"/>`;
}

function scaleAroundCenter(content: string, scale: number): string {
  const offset = (CANVAS_SIZE * (1 - scale)) / 2;
  return `<g transform="translate(${offset} ${offset}) scale(${scale})">${content}</g>`;
}

function renderSvg(content: string): ReturnType<typeof sharp> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${CANVAS_SIZE}" height="${CANVAS_SIZE}">${content}</svg>`;
  return sharp(Buffer.from(svg));
}

async function main(): Promise<void> {
  const mark = drawMark(colors.gold, colors.onAction);
  const monochromeMark = drawMark(colors.onAction, colors.onAction);
  await Promise.all([
    // The App Store rejects an icon that has an alpha channel.
    renderSvg(drawBackground(0) + mark)
      .removeAlpha()
      .toFile('assets/images/icon.png'),
    // Android launchers may crop everything outside the central 61% of an adaptive icon.
    renderSvg(scaleAroundCenter(mark, 0.66)).toFile('assets/images/adaptive-icon.png'),
    renderSvg(drawBackground(230) + mark).toFile('assets/images/splash-icon.png'),
    renderSvg(scaleAroundCenter(monochromeMark, 1.3))
      .resize(96)
      .toFile('assets/images/notification-icon.png'),
  ]);
}

void main();
