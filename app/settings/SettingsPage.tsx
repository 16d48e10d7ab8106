import { Page } from '@/components/Page';
import { PanelRow } from '@/components/PanelRow';
import type { PageProps } from '../routes';
import { ConflictsRow } from './ConflictsRow';
import { DeleteNotesRow } from './DeleteNotesRow';
import { HealthAccessRow } from './HealthAccessRow';
import { SyncSection } from './SyncSection';
import { UnitPanel } from './UnitPanel';
import { VersionLine } from './VersionLine';

export const SettingsPage = ({ navigation }: PageProps<'Settings'>) => (
  <Page title="Settings" onBack={navigation.goBack}>
    <SyncSection onOpenMeal={(mealId) => navigation.navigate('MealEditor', { mealId })} />
    <ConflictsRow onPress={() => navigation.navigate('Conflicts')} />
    <HealthAccessRow />
    <UnitPanel />
    <PanelRow
      testID="open-about"
      title="About"
      subtitle="Not medical advice, and where your data goes"
      onPress={() => navigation.navigate('About')}
    />
    <DeleteNotesRow />
    <VersionLine />
  </Page>
);
