import {clampValue} from '../numbers';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** An image scaled about the centre of its frame, then translated by `x` and `y`. */
export interface Zoom extends Point {
  scale: number;
}

export const NO_ZOOM: Zoom = {scale: 1, x: 0, y: 0};

/** Translates the image as far as it still covers its frame. */
export function translateZoom(zoom: Zoom, offset: Point, frame: Size): Zoom {
  const maxX = (frame.width * (zoom.scale - 1)) / 2;
  const maxY = (frame.height * (zoom.scale - 1)) / 2;
  return {
    scale: zoom.scale,
    x: clampValue(zoom.x + offset.x, -maxX, maxX),
    y: clampValue(zoom.y + offset.y, -maxY, maxY),
  };
}

/** Multiplies the scale by `factor`, keeping the content at `focalPoint` where it is. */
export function scaleZoom(
  zoom: Zoom,
  factor: number,
  focalPoint: Point,
  frame: Size,
): Zoom {
  const scale = Math.min(zoom.scale * factor, MAX_SCALE);
  if (scale <= 1) {
    return NO_ZOOM;
  }
  const growth = scale / zoom.scale - 1;
  const offset = {
    x: (frame.width / 2 + zoom.x - focalPoint.x) * growth,
    y: (frame.height / 2 + zoom.y - focalPoint.y) * growth,
  };
  return translateZoom({...zoom, scale}, offset, frame);
}

export function toggleZoom(zoom: Zoom, focalPoint: Point, frame: Size): Zoom {
  return zoom.scale > 1
    ? NO_ZOOM
    : scaleZoom(zoom, DOUBLE_TAP_SCALE, focalPoint, frame);
}
