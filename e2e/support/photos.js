const { editDatabaseFile } = require('./database-file');
const { withExif } = require('./exif');

const drawPlate = ({ seed, width = 1200 }) => {
  const canvas = Object.assign(document.createElement('canvas'), { width, height: 0.75 * width });
  const pen = canvas.getContext('2d');
  pen.scale(width / 1200, width / 1200);
  const disc = (x, y, radius, color) => {
    pen.fillStyle = color;
    pen.beginPath();
    pen.arc(x, y, radius, 0, 2 * Math.PI);
    pen.fill();
  };
  disc(600, 450, 800, `hsl(${seed * 67} 25% 45%)`);
  disc(600, 450, 380, 'white');
  for (let bite = 0; bite < 40; bite++) {
    const [angle, reach] = [bite * 2.4 + seed, 38 * Math.sqrt(bite)];
    disc(
      600 + reach * Math.cos(angle),
      450 + reach * Math.sin(angle),
      48,
      `hsl(${((bite % 3) * 40 + seed * 13) % 120} 65% 50%)`,
    );
  }
  return canvas.toDataURL('image/jpeg').split(',')[1];
};

/** A JPEG of a plate for each time, such as `2024-01-22 12:05`. Null makes an undated one. */
exports.photoFiles = (page, times) =>
  Promise.all(
    times.map(async (time, index) => {
      const jpeg = Buffer.from(await page.evaluate(drawPlate, { seed: index + 1 }), 'base64');
      const buffer = time ? withExif(jpeg, { taken: `${time.replaceAll('-', ':')}:00` }) : jpeg;
      return { name: `plate-${index}.jpg`, mimeType: 'image/jpeg', buffer };
    }),
  );

exports.choosePhotos = async (page, buttonId, files) => {
  const chooser = page.waitForEvent('filechooser');
  await page.getByTestId(buttonId).click();
  await (await chooser).setFiles(files);
};

/** From the timeline to the preview of a bulk add. */
exports.previewPhotos = async (page, files) => {
  await page.getByTestId('open-gallery').click();
  await page.getByTestId('open-bulk-add').click();
  await exports.choosePhotos(page, 'bulk-choose', files);
};

/** Closes the app and stores `count` meals, four a day back from 22 January 2024, each with a photo of its own. */
exports.seedPhotoMeals = async (page, count) => {
  const picture = `data:image/jpeg;base64,${await page.evaluate(drawPlate, { seed: 1, width: 160 })}`;
  await editDatabaseFile(
    page,
    `WITH numbers (n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM numbers WHERE n < ${count})
     INSERT INTO library_photos SELECT n, ${Date.parse('2024-01-23T01:00Z')} - n * 21600000, '${picture}' FROM numbers;
     INSERT INTO meals (id, time, photoAssetId, photoTakenAt, note, createdAt, updatedAt, deleted, syncState)
     SELECT id, takenAt, id, takenAt, 'Meal ' || id, takenAt, takenAt, 0, 'pending' FROM library_photos`,
  );
};
