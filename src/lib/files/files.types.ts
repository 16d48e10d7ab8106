export type PickedFile = {
  name: string;
  /** In bytes. */
  size: number;
  read(offset: number, length: number): Promise<Uint8Array>;
};

export type OutgoingFile = { name: string; share(): Promise<void> };

/** A CSV file that is written in pieces, and named once it is whole. */
export type DraftFile = {
  append(text: string): void;
  finish(name: string): OutgoingFile;
  discard(): void;
};
