import { View } from 'react-native';
import { Words } from '@/components/Words';
import { TYPE_LABELS } from '@/features/exchange/access';
import type { Finding } from '@/features/exchange/entry';
import { usePhoneLocale } from '@/lib/locale/locale.store';
import { countOf } from '@/lib/locale/numbers';
import { dateLabel } from '@/lib/time/labels';

export const FindingList = ({ findings }: { findings: Finding[] }) => {
  const locale = usePhoneLocale();
  return (
    <View>
      {findings.map(({ type, count, first }) => (
        <Words key={type}>
          {TYPE_LABELS[type]}:{' '}
          {first === null ? 'none found' : `${countOf(count, 'record', locale)} from ${dateLabel(first, locale)}`}
        </Words>
      ))}
    </View>
  );
};
