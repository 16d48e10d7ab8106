import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { ConfirmDialog } from '@/components/ConfirmDialog';

/** While it is mounted, leaving the screen asks first. */
export const LeaveGuard = () => {
  const navigation = useNavigation();
  const [exit, setExit] = useState<NavigationAction | null>(null);
  usePreventRemove(true, ({ data }) => setExit(data.action));
  if (!exit) return null;
  return (
    <ConfirmDialog
      title="Stop the import?"
      detail="The rows written so far stay. Importing the file again adds the rest."
      confirmLabel="Stop and leave"
      cancelLabel="Keep importing"
      destructive
      onConfirm={() => navigation.dispatch(exit)}
      onCancel={() => setExit(null)}
    />
  );
};
