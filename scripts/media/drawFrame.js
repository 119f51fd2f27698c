import {GlobalFonts, Path2D} from '@napi-rs/canvas';
import clamp from 'lodash/clamp.js';

export const FRAME = {width: 960, height: 720};
const PICTURE_HEIGHT = 580;
const MARGIN = 24;
const CAPTION = {fontSize: 36, lineHeight: 46, maxLineCount: 2};
const PILL_HEIGHT = 54;
const RING_RADIUS = 62;
const POINTER_RADIUS = 5;
const LABEL_ZOOM = 1.5;
const COLORS = {band: '#0E2A2E', accent: '#5ED4D4', onAccent: '#06282C', text: '#FFFFFF', scrim: 'rgba(0, 0, 0, 0.7)'};
const FONT_FAMILY = 'Inter SemiBold';
const FONT_PATH = 'node_modules/@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf';

if (!GlobalFonts.registerFromPath(FONT_PATH, FONT_FAMILY)) {
  throw new Error(`cannot load the font ${FONT_PATH}`);
}

/**
 * Returns the {left, top, scale} at which image is drawn: magnified around label, or whole when there is none.
 * A square fundus plate fits inside the picture area, and a wide plate covers it.
 */
export function calculateView(image, label) {
  const coverScale = Math.max(FRAME.width / image.width, PICTURE_HEIGHT / image.height);
  const overviewScale = image.width > image.height ? coverScale : PICTURE_HEIGHT / image.height;
  const scale = label ? LABEL_ZOOM * coverScale : overviewScale;
  const calculateOffset = (areaSize, imageSize, fraction) =>
    label ? clamp(areaSize / 2 - fraction * imageSize, areaSize - imageSize, 0) : (areaSize - imageSize) / 2;
  return {
    left: calculateOffset(FRAME.width, scale * image.width, label?.x),
    top: calculateOffset(PICTURE_HEIGHT, scale * image.height, label?.y),
    scale,
  };
}

function drawPill(context, text, {centerX, top}, {background, color}) {
  context.font = `30px "${FONT_FAMILY}"`;
  const width = context.measureText(text).width + 2 * MARGIN;
  const left = clamp(centerX - width / 2, MARGIN, FRAME.width - MARGIN - width);
  context.fillStyle = background;
  context.beginPath();
  context.roundRect(left, top, width, PILL_HEIGHT, PILL_HEIGHT / 2);
  context.fill();
  context.fillStyle = color;
  context.fillText(text, left + width / 2, top + PILL_HEIGHT / 2);
}

/** Marks the point with a ring, or with a pointer where a ring would enclose several thin layers. */
function drawHighlight(context, {text, marker}, {x, y}) {
  const gap = RING_RADIUS + 14;
  const fitsBelow = y + gap + PILL_HEIGHT + 2 * MARGIN < PICTURE_HEIGHT;
  const top = fitsBelow ? y + gap : y - gap - PILL_HEIGHT;
  const isPointer = marker === 'pointer';
  const outline = new Path2D();
  outline.arc(x, y, isPointer ? POINTER_RADIUS : RING_RADIUS, 0, 2 * Math.PI);
  if (isPointer) {
    outline.moveTo(x, y);
    outline.lineTo(x, top + PILL_HEIGHT / 2);
  }
  Object.assign(context, {strokeStyle: COLORS.scrim, lineWidth: 9});
  context.stroke(outline);
  Object.assign(context, {strokeStyle: isPointer ? COLORS.accent : COLORS.text, lineWidth: 4});
  context.stroke(outline);
  drawPill(context, text, {centerX: x, top}, {background: COLORS.accent, color: COLORS.onAccent});
}

function wrapCaption(context, caption) {
  const availableWidth = FRAME.width - 2 * MARGIN;
  const {width} = context.measureText(caption);
  // Breaking a little past the middle gives two lines of similar length.
  const maxLineWidth = width > availableWidth ? Math.min(availableWidth, width / 2 + 150) : availableWidth;
  const [firstWord, ...otherWords] = caption.split(' ');
  const lines = [firstWord];
  for (const word of otherWords) {
    const extendedLine = `${lines.at(-1)} ${word}`;
    if (context.measureText(extendedLine).width <= maxLineWidth) {
      lines[lines.length - 1] = extendedLine;
    } else {
      lines.push(word);
    }
  }
  if (lines.length > CAPTION.maxLineCount) {
    throw new Error(`the caption "${caption}" needs more than ${CAPTION.maxLineCount} lines`);
  }
  return lines;
}

function drawCaption(context, caption) {
  context.fillStyle = COLORS.band;
  context.fillRect(0, PICTURE_HEIGHT, FRAME.width, FRAME.height - PICTURE_HEIGHT);
  context.fillStyle = COLORS.text;
  context.font = `${CAPTION.fontSize}px "${FONT_FAMILY}"`;
  const lines = wrapCaption(context, caption);
  const firstLineY = (PICTURE_HEIGHT + FRAME.height - (lines.length - 1) * CAPTION.lineHeight) / 2;
  lines.forEach((line, index) => context.fillText(line, FRAME.width / 2, firstLineY + index * CAPTION.lineHeight));
}

function drawCredit(context) {
  const credit = 'Illustration · Synthetic narration';
  context.font = `20px "${FONT_FAMILY}"`;
  const [width, height] = [context.measureText(credit).width + MARGIN, 34];
  context.fillStyle = COLORS.scrim;
  context.fillRect(FRAME.width - width, PICTURE_HEIGHT - height, width, height);
  context.fillStyle = COLORS.text;
  context.fillText(credit, FRAME.width - width / 2, PICTURE_HEIGHT - height / 2);
}

/** Draws image at view, with its heading, the highlight of label if there is one, and the caption. */
export function drawFrame(context, {image, view, imageOpacity, heading, label, labelOpacity, caption}) {
  const [width, height] = [view.scale * image.width, view.scale * image.height];
  Object.assign(context, {fillStyle: '#000000', textAlign: 'center', textBaseline: 'middle'});
  context.imageSmoothingQuality = 'medium';
  context.clearRect(0, 0, FRAME.width, FRAME.height);
  context.fillRect(0, 0, FRAME.width, FRAME.height);
  context.globalAlpha = imageOpacity;
  context.drawImage(image, view.left, view.top, width, height);
  drawPill(context, heading, {centerX: 0, top: MARGIN}, {background: COLORS.scrim, color: COLORS.text});
  if (label) {
    context.globalAlpha = labelOpacity;
    drawHighlight(context, label, {x: view.left + label.x * width, y: view.top + label.y * height});
  }
  context.globalAlpha = 1;
  drawCredit(context);
  drawCaption(context, caption);
}
