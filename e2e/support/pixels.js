const { PNG } = require('pngjs');

exports.COLORS = {
  band: [225, 246, 243],
  in: [6, 117, 106],
  below: [185, 28, 28],
  above: [199, 119, 0],
  ink: [17, 24, 39],
};

exports.screenPixels = async (page, clip) => PNG.sync.read(await page.screenshot({ clip }));

/** The box around the pixels of one colour, within some rows, and how many they are. */
exports.extentOf = ({ width, height, data }, color, top = 0, bottom = height) => {
  const box = { left: Infinity, top: Infinity, right: -1, bottom: -1, pixels: 0 };
  for (let y = top; y < bottom; y++) {
    for (let x = 0; x < width; x++) {
      if (!color.every((level, channel) => Math.abs(data[(y * width + x) * 4 + channel] - level) < 3)) continue;
      Object.assign(box, {
        left: Math.min(box.left, x),
        top: Math.min(box.top, y),
        right: Math.max(box.right, x),
        bottom: y,
      });
      box.pixels++;
    }
  }
  return box;
};
