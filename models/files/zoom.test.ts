import {NO_ZOOM, scaleZoom, toggleZoom, translateZoom} from './zoom';

const FRAME = {width: 400, height: 600};
const CENTER = {x: 200, y: 300};

it('keeps the focal point still while scaling', () => {
  expect(scaleZoom(NO_ZOOM, 2, {x: 300, y: 150}, FRAME)).toEqual({
    scale: 2,
    x: -100,
    y: 150,
  });
});

it('limits the scale to 6', () => {
  expect(scaleZoom(NO_ZOOM, 50, CENTER, FRAME).scale).toBe(6);
});

it('recentres when pinched below the normal size', () => {
  expect(scaleZoom({scale: 2, x: 80, y: 40}, 0.3, CENTER, FRAME)).toEqual(
    NO_ZOOM,
  );
});

it('stops panning at the edge of the image', () => {
  expect(
    translateZoom({scale: 2, x: 0, y: 0}, {x: 900, y: -900}, FRAME),
  ).toEqual({scale: 2, x: 200, y: -300});
});

it('toggles from the normal size to 2.5', () => {
  expect(toggleZoom(NO_ZOOM, CENTER, FRAME).scale).toBe(2.5);
});

it('toggles from any zoom to the normal size', () => {
  expect(toggleZoom({scale: 1.2, x: 5, y: 5}, CENTER, FRAME)).toEqual(NO_ZOOM);
});
