/** Why the cloud holds notes back. `uploading` is no fault: iCloud sends a file some time after it is written. */
export type CloudProblem = 'unreachable' | 'uploading' | 'storage-full' | 'access-lost' | 'too-many-notes';

export class CloudFailure extends Error {
  constructor(readonly problem: CloudProblem) {
    super(`The cloud held the notes back: ${problem}.`);
  }
}

export type CloudFile = {
  id: string;
  /** Set while a file that this device wrote has not left it. */
  heldBack?: CloudProblem;
};

export type ListedFile = CloudFile & { bytes: number };

/** A private folder of write-once text files in the person's own cloud. */
export type CloudFolder = {
  /** The account in use, or null when signed out. */
  status(): Promise<{ account: string | null }>;
  list(): Promise<ListedFile[]>;
  /** Null when the file is gone or not downloaded yet. */
  read(id: string): Promise<string | null>;
  /** A create that throws may still have stored the file. */
  create(name: string, text: string): Promise<CloudFile>;
  /** A file that is already gone is not an error. */
  remove(id: string): Promise<void>;
};

export type PersonalCloud = {
  name: string;
  folder: CloudFolder;
  /** Present where the person connects an account in the app. Without it, the phone's own account is used. */
  signIn?: {
    /** False if the person cancels. */
    connect(): Promise<boolean>;
    disconnect(): Promise<void>;
  };
};
