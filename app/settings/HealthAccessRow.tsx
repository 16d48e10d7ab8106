import { AmberNotice } from '@/components/AmberNotice';
import { Glyph } from '@/components/Glyph';
import { PanelRow } from '@/components/PanelRow';
import { useOpenStoreSettings } from '@/features/health/access.vm';
import { STORE_WORDS } from '@/features/health/store-words';
import { palette } from '@/styles/tokens';

export const HealthAccessRow = () => {
  const opening = useOpenStoreSettings();
  return (
    <>
      <PanelRow
        testID="health-access"
        title="Health access"
        subtitle={STORE_WORDS.directions}
        trailing={<Glyph name="open-outline" color={palette.quiet} />}
        onPress={() => opening.mutate()}
      />
      {opening.isError && <AmberNotice message={`The settings of ${STORE_WORDS.name} could not be opened.`} />}
    </>
  );
};
