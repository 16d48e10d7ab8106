import type { ComponentProps } from 'react';
import { ActionButton } from '@/components/ActionButton';
import { AlertWords } from '@/components/AlertWords';
import { palette } from '@/styles/tokens';
import { useOpenStoreSettings } from './access.vm';

export const CouldNotOpen = () => (
  <AlertWords color={palette.danger} centered>
    That could not be opened from here. Go there from your home screen.
  </AlertWords>
);

/** A button that leads to where health access is changed. */
export const OpenStoreSettings = (button: Omit<ComponentProps<typeof ActionButton>, 'onPress'>) => {
  const opening = useOpenStoreSettings();
  return (
    <>
      <ActionButton {...button} onPress={() => opening.mutate()} />
      {opening.isError && <CouldNotOpen />}
    </>
  );
};
