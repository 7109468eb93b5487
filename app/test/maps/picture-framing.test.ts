import { pictureFraming, type Picture } from '@/core/map/picture-framing';
import { shifted, zoomed, type Pose } from '@/core/map/pose';

const HEADER = 60;
const VIEWS = [
  { width: 390, height: 780 },
  { width: 1280, height: 700 },
];
const PICTURE = { width: 3600, height: 4000 };
const focusAt = (x: number, y: number) => ({ x, y, width: 600, height: 600 });

describe.each(VIEWS)('in a view of %j', (view) => {
  function framed(picture: Picture) {
    const framing = pictureFraming(picture, view, HEADER);
    /** Where a pixel of the picture shows. */
    const place = (pose: Pose, x: number, y: number) => {
      const scale = framing.fit * pose.scale;
      return [
        Math.round(view.width / 2 + pose.x + (x - picture.width / 2) * scale) +
          0,
        Math.round(
          view.height / 2 + pose.y + (y - picture.height / 2) * scale,
        ) + 0,
      ];
    };
    const edges = (pose: Pose) => [
      ...place(pose, 0, 0),
      ...place(pose, picture.width, picture.height),
    ];
    return { ...framing, place, edges };
  }

  test.each([undefined, focusAt(-200, -200), focusAt(3300, 3700)])(
    'a picture opens filling it, with a focus of %j',
    (focus) => {
      const { home, edges } = framed({ ...PICTURE, focus });
      const [left, top, right, bottom] = edges(home);
      expect(
        Math.max(left, top, view.width - right, view.height - bottom),
      ).toBeLessThanOrEqual(0);
    },
  );

  test('the focus opens in the middle of what the header leaves', () => {
    const { home, place } = framed({ ...PICTURE, focus: focusAt(900, 1500) });
    expect(place(home, 1200, 1800)).toEqual([
      view.width / 2,
      (view.height + HEADER) / 2,
    ]);
  });

  test('it zooms out to the whole, clear of the header', () => {
    const { home, limits, edges } = framed({
      ...PICTURE,
      focus: focusAt(0, 0),
    });
    const [left, top, right, bottom] = edges(
      zoomed(home, 0.01, { x: 0, y: 0 }, limits),
    );
    expect(
      Math.min(left, top - HEADER, view.width - right, view.height - bottom),
    ).toBe(0);
  });

  test('it pans to every edge, and no farther', () => {
    const { home, limits, edges } = framed({
      ...PICTURE,
      focus: focusAt(900, 1500),
    });
    const pulled = (by: number) =>
      edges(shifted(home, { x: by, y: by }, limits));
    expect(pulled(1e5).slice(0, 2)).toEqual([0, HEADER]);
    expect(pulled(-1e5).slice(2)).toEqual([view.width, view.height - HEADER]);
  });
});
