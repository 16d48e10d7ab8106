// The browser build has no cloud and never loads the file format. This keeps zod out of its bundle.
export {};
