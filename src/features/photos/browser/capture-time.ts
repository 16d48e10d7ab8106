import { parse } from 'exifr';
import moment from 'moment';

const TAGS = ['DateTimeOriginal', 'OffsetTimeOriginal'];
const CLOCK = 'YYYY:MM:DD HH:mm:ss';

/** When EXIF says that the photo was taken, or null. A time with no offset is read in the device's zone. */
export const readCaptureTime = async (bytes: Uint8Array) => {
  const tags = await parse(bytes, { pick: TAGS, reviveValues: false }).catch(() => undefined);
  const [clock, offset] = TAGS.map((tag) => String(tags?.[tag] ?? ''));
  const time = /^[+-]\d\d:\d\d$/.test(offset) ? moment(clock + offset, `${CLOCK}Z`, true) : moment(clock, CLOCK, true);
  return time.isValid() && time.valueOf() !== 0 ? time.valueOf() : null;
};
