const TAG = { exifPointer: 0x8769, modified: 0x0132, taken: 0x9003, offset: 0x9011 };
const ASCII = 2;
const LONG = 4;

/** One big-endian TIFF directory at `start`, followed by its texts. A value is a number or a text of over 3 letters. */
const directory = (start, values) => {
  const entries = Object.entries(values).filter(([, value]) => value !== undefined);
  const table = Buffer.alloc(2 + 12 * entries.length + 4);
  let texts = Buffer.alloc(0);
  table.writeUInt16BE(entries.length);
  entries.forEach(([name, value], index) => {
    const at = 2 + 12 * index;
    const isText = typeof value === 'string';
    table.writeUInt16BE(TAG[name], at);
    table.writeUInt16BE(isText ? ASCII : LONG, at + 2);
    table.writeUInt32BE(isText ? value.length + 1 : 1, at + 4);
    table.writeUInt32BE(isText ? start + table.length + texts.length : value, at + 8);
    if (isText) texts = Buffer.concat([texts, Buffer.from(`${value}\0`)]);
  });
  return Buffer.concat([table, texts]);
};

/** The JPEG with an EXIF block. Times are written as cameras write them: `2024:01:22 12:05:00`, `+01:00`. */
exports.withExif = (jpeg, { taken, offset, modified }) => {
  const exifStart = 8 + directory(8, { modified, exifPointer: 0 }).length;
  const block = Buffer.concat([
    Buffer.from('\xff\xe1\0\0Exif\0\0MM\0*\0\0\0\x08', 'latin1'),
    directory(8, { modified, exifPointer: exifStart }),
    directory(exifStart, { taken, offset }),
  ]);
  block.writeUInt16BE(block.length - 2, 2);
  return Buffer.concat([jpeg.subarray(0, 2), block, jpeg.subarray(2)]);
};
