import { Platform } from 'react-native';

// expo-media-library 57, as its Swift and Kotlin sources behave.

const source = (file) => jest.requireActual(`../../node_modules/expo-media-library/src/types/${file}`);
export const { AssetField } = source('AssetField');
export const { MediaType } = source('MediaType');
export const { PermissionStatus } = jest.requireActual('expo-modules-core');

const isIos = Platform.OS === 'ios';

/** The phone's side. `answer` is what the person gives when asked. */
export const phone = {
  assets: [],
  access: 'all',
  answer: 'all',
  canAskAgain: true,
  listeners: new Set(),

  reset: (state = {}) => Object.assign(phone, { assets: [], access: 'all', answer: 'all', canAskAgain: true }, state),

  /** Gives the id. `selected` says whether limited access covers the asset. */
  add(creationTime, { mediaType = 'image', selected = true } = {}) {
    const number = phone.assets.length + 1;
    const id = isIos ? `ph://ASSET-${number}/L0/001` : `content://media/external/images/media/${number}`;
    phone.assets.push({ id, creationTime, modificationTime: 1e12, mediaType, selected });
    return id;
  },
};

const visible = () => {
  // Nothing checks first: iOS would show its prompt, and Android throws or finds nothing.
  if (!['all', 'limited'].includes(phone.access)) throw new Error('Missing required system permissions');
  return phone.assets.filter(({ selected }) => selected || phone.access === 'all');
};

// iOS keeps fractions of a millisecond and rounds on the way out. Android turns 0 into null.
const reported = (time) => (isIos ? time && Math.round(time) : time || null);

const checkPhotosOnly = (kinds) => {
  if (!isIos && String(kinds) !== 'photo') throw new Error('The permission is not declared in AndroidManifest.');
};

export const getPermissionsAsync = async (writeOnly, kinds) => {
  checkPhotosOnly(kinds);
  const granted = ['all', 'limited'].includes(phone.access);
  return {
    granted,
    status: granted ? 'granted' : phone.access,
    accessPrivileges: granted ? phone.access : 'none',
    canAskAgain: phone.access !== 'denied' || (!isIos && phone.canAskAgain),
  };
};

export const requestPermissionsAsync = async (writeOnly, kinds) => {
  const { granted, canAskAgain } = await getPermissionsAsync(writeOnly, kinds);
  if (!granted && canAskAgain) phone.access = phone.answer;
  return getPermissionsAsync(writeOnly, kinds);
};

/** The person selects every photo. iOS returns before that, and tells only its listeners. */
export const presentPermissionsPicker = async (kinds) => {
  checkPhotosOnly(kinds);
  const selectAll = () => phone.assets.forEach((asset) => (asset.selected = true));
  if (!isIos) return selectAll();
  setTimeout(() => {
    selectAll();
    phone.listeners.forEach((listener) => listener({ hasIncrementalChanges: false }));
  }, 50);
};

export const addListener = (listener) => {
  phone.listeners.add(listener);
  return { remove: () => phone.listeners.delete(listener) };
};

export class Query {
  tests = [];
  order = () => 0;
  skipped = 0;
  most = Infinity;

  where(field, test) {
    this.tests.push((asset) => asset[field] !== null && test(asset[field]));
    return this;
  }
  eq = (field, value) => this.where(field, (own) => own === value);
  gte = (field, value) => this.where(field, (own) => own >= value);
  lt = (field, value) => this.where(field, (own) => own < value);
  offset = (skipped) => Object.assign(this, { skipped });
  limit = (most) => Object.assign(this, { most });
  orderBy = ({ key, ascending = true }) =>
    Object.assign(this, { order: (a, b) => (ascending ? a[key] - b[key] : b[key] - a[key]) });

  async exeForMetadata() {
    return visible()
      .filter((asset) => this.tests.every((test) => test(asset)))
      .sort(this.order)
      .slice(this.skipped, this.skipped + this.most)
      .map(({ selected, ...asset }) => ({ ...asset, creationTime: reported(asset.creationTime) }));
  }
}

export class Asset {
  constructor(id) {
    this.row = () => visible().find((asset) => asset.id === id);
  }
  async getCreationTime() {
    if (isIos && !this.row()) throw new Error('Asset not found');
    return reported(this.row()?.creationTime);
  }
  async getFilename() {
    if (!this.row()) throw new Error('Filename not found');
    return 'IMG_0001.JPG';
  }
}
