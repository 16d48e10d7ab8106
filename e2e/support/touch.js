const FRAME_MS = 16;

const pause = (milliseconds) => new Promise((resolve) => setTimeout(resolve, milliseconds));

const between = (from, to, share) => ({ x: from.x + (to.x - from.x) * share, y: from.y + (to.y - from.y) * share });

/** Real touch input, through Chromium's own protocol. Points are { x, y } in the viewport. */
exports.fingersOn = async (page) => {
  const session = await page.context().newCDPSession(page);
  const send = (type, points = []) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints: points.map((point, id) => ({ ...point, id })) });

  const fingers = {
    down: (...points) => send('touchStart', points),
    up: () => send('touchEnd'),
    /** Moves each finger from its first point to its second. */
    async move(paths, frames = 10) {
      for (let frame = 1; frame <= frames; frame++) {
        await Promise.all([
          send(
            'touchMove',
            paths.map(([from, to]) => between(from, to, frame / frames)),
          ),
          pause(FRAME_MS),
        ]);
      }
    },
    // Sent without waiting for replies, so that a busy machine cannot turn a tap into a hold.
    tap: (point) => Promise.all([fingers.down(point), fingers.up()]),
    doubleTap: (point) => Promise.all([fingers.tap(point), fingers.tap(point)]),
    /** Leaves the finger down at `to`. */
    async pull(from, to, frames) {
      const start = between(from, to, Math.min(0.5, 20 / Math.hypot(to.x - from.x, to.y - from.y)));
      await Promise.all([fingers.down(from), send('touchMove', [start])]);
      await fingers.move([[start, to]], frames);
    },
    async drag(from, to, frames) {
      await fingers.pull(from, to, frames);
      await fingers.up();
    },
    async hold(point) {
      await fingers.down(point);
      await pause(450);
    },
    /** Spreads or closes two fingers about a point, from one distance apart to another. */
    async pinch({ x, y }, before, after) {
      const side = (sign) => [before, after].map((apart) => ({ x: x + (sign * apart) / 2, y }));
      await fingers.down(side(-1)[0], side(1)[0]);
      await fingers.move([side(-1), side(1)]);
      await fingers.up();
    },
  };
  return fingers;
};
