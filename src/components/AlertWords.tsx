import { useAnnouncement } from '@/lib/announcement';
import { Words, type WordsProps } from './Words';

type AlertWordsProps = WordsProps & { children: string };

/** An error or a result, which a screen reader speaks as soon as it shows. */
export const AlertWords = (props: AlertWordsProps) => (
  <Words {...useAnnouncement(props.children, 'alert')} {...props} />
);
