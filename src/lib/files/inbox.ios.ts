import { Directory, Paths } from 'expo-file-system';

/** iOS hands over a picked file by copying it to `tmp/<bundle id>-Inbox`, and the picker leaves that copy there. */
export const inboxCopies = () =>
  new Directory(Paths.document.parentDirectory, 'tmp')
    .list()
    .flatMap((entry) => (entry instanceof Directory && entry.name.endsWith('-Inbox') ? entry.list() : []));
