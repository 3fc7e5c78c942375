import {createRandom} from '../random';
import type {PhotoScene} from './sample-content';

export const PHOTO_SIZE = {width: 1200, height: 900};

const HORIZON_Y = 560;
const RIPPLE_COUNT = 420;
const COAST_PATH =
  'M0 560V490Q120 440 250 495T520 560ZM1200 560V505Q1090 480 990 530T820 560Z';

type Context = OffscreenCanvasRenderingContext2D;
type Gradient = [topColor: string, bottomColor: string];
type Shape = [color: string, svgPath: string];

const PALETTES: Record<
  PhotoScene['light'],
  {sky: Gradient; sea: Gradient; coast: string; sunY: number}
> = {
  noon: {
    sky: ['#3d8fd6', '#d3ebfa'],
    sea: ['#3f8fbd', '#0b3f66'],
    coast: '#6d9a94',
    sunY: 190,
  },
  sunset: {
    sky: ['#4b4f8f', '#ffb877'],
    sea: ['#b9786e', '#232c52'],
    coast: '#5a4a6b',
    sunY: 440,
  },
  morning: {
    sky: ['#9cc3dc', '#fbeed8'],
    sea: ['#9dbfc6', '#35687e'],
    coast: '#9db1ae',
    sunY: 340,
  },
  dusk: {
    sky: ['#101f45', '#6f7fb3'],
    sea: ['#45578a', '#0b1633'],
    coast: '#27335c',
    sunY: 230,
  },
};

// The origin of each boat is the middle of its waterline.
const BOAT_SHAPES: Record<PhotoScene['boat'], Shape[]> = {
  sailboat: [
    ['#fdfcf7', 'M4 -470Q-95 -300 -160 -92L4 -84Z'],
    ['#e9edf0', 'M16 -440Q150 -270 205 -56Q110 -84 30 -70Q66 -250 16 -440Z'],
    ['#7c8791', 'M5 -482h6V-40h-6ZM-168 -92L8 -84v6L-168 -86Z'],
    ['#e4e1d6', 'M-90 -38l10 -24H70l48 20Z'],
    ['#27384a', 'M-62 -56h42v8h-42ZM-8 -56h52l10 8H-8Z'],
    ['#fbfaf4', 'M-190 -38Q20 -36 218 -52L184 0H-176L-202 -12Z'],
    [
      '#143e78',
      'M-192 -33Q20 -31 214 -46l-5 8Q20 -23 -195 -26ZM-187 -5H187L184 0H-176Z',
    ],
  ],
  motorboat: [
    ['#7c8791', 'M-42 -230h3v70h-3Z'],
    [
      '#f3f4f2',
      'M-100 -60l10 -96H56l58 88ZM-128 -166H70l10 12H-128ZM-24 -180h48v14h-48Z',
    ],
    ['#22384d', 'M-78 -144h52v46h-57ZM-18 -144H50l30 46H-18Z'],
    ['#2b3138', 'M-268 -92q22 -14 48 0v44h-12V0h-18V-48h-18Z'],
    ['#434b54', 'M-252 -86q22 -14 48 0v44h-12V0h-18V-42h-18Z'],
    ['#fbfaf4', 'M-208 -58Q30 -60 246 -92Q226 -34 180 0H-208Z'],
    ['#14456b', 'M-208 -46Q30 -48 241 -79l-12 23Q30 -24 -208 -24Z'],
  ],
};

export function drawPhoto(context: Context, scene: PhotoScene): void {
  const {sky, sea, coast, sunY} = PALETTES[scene.light];
  fillGradient(context, sky, 0, HORIZON_Y);
  drawSun(context, 930, sunY);
  context.fillStyle = coast;
  context.fill(new Path2D(COAST_PATH));
  fillGradient(context, sea, HORIZON_Y, PHOTO_SIZE.height);

  context.globalAlpha = 0.16;
  drawBoat(context, scene, -0.5);
  drawRipples(context);
  context.globalAlpha = 1;
  drawBoat(context, scene, 1);
}

function fillGradient(
  context: Context,
  [topColor, bottomColor]: Gradient,
  top: number,
  bottom: number,
): void {
  const gradient = context.createLinearGradient(0, top, 0, bottom);
  gradient.addColorStop(0, topColor);
  gradient.addColorStop(1, bottomColor);
  context.fillStyle = gradient;
  context.fillRect(0, top, PHOTO_SIZE.width, bottom - top);
}

function drawSun(context: Context, x: number, y: number): void {
  const glow = context.createRadialGradient(x, y, 34, x, y, 300);
  glow.addColorStop(0, '#fffbe8');
  glow.addColorStop(0.04, '#fff3cf77');
  glow.addColorStop(1, '#fff3cf00');
  context.fillStyle = glow;
  context.fillRect(0, 0, PHOTO_SIZE.width, HORIZON_Y);
}

function drawRipples(context: Context): void {
  const random = createRandom(1);
  context.fillStyle = '#ffffff';
  for (let index = 0; index < RIPPLE_COUNT; index += 1) {
    const proximity = random.getFraction() ** 2;
    const x = random.getInteger(0, PHOTO_SIZE.width);
    const y = HORIZON_Y + 4 + proximity * (PHOTO_SIZE.height - HORIZON_Y);
    const radiusX = 10 + proximity * 60;
    context.beginPath();
    context.ellipse(x, y, radiusX, radiusX / 24, 0, 0, 2 * Math.PI);
    context.fill();
  }
}

/** A negative `verticalScale` draws the reflection. */
function drawBoat(
  context: Context,
  {boat, boatScale}: PhotoScene,
  verticalScale: number,
): void {
  context.save();
  context.translate(580, HORIZON_Y + 100 * boatScale);
  context.scale(boatScale, boatScale * verticalScale);
  for (const [color, svgPath] of BOAT_SHAPES[boat]) {
    context.fillStyle = color;
    context.fill(new Path2D(svgPath));
  }
  context.restore();
}
