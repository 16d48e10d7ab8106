// Jest uses this for every test, since the library's classes exist only on a phone.
export * from '../photos/fake-media-library';
