import { useNavigation } from '@react-navigation/native';
import { CarbsNotice } from '@/features/meals/CarbsNotice';
import { DamageNotice } from '@/features/settings/DatabaseDamage';
import { LostEditNotice } from '@/features/sync/LostEditNotice';
import { SyncOffer } from '@/features/sync/SyncOffer';
import type { PageProps } from '../routes';

/** What the timeline says about meals and sync. */
export const MealNotices = () => {
  const navigation = useNavigation<PageProps<'Timeline'>['navigation']>();
  return (
    <>
      <DamageNotice />
      <CarbsNotice />
      <LostEditNotice onReview={() => navigation.navigate('Conflicts')} />
      <SyncOffer />
    </>
  );
};
