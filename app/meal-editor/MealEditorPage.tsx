import { Page } from '@/components/Page';
import { FailureView, MessageView, WaitingView } from '@/components/StateViews';
import { newMealAt, useMealToEdit } from '@/features/meals/editor/editor.vm';
import { explain } from '@/lib/errors';
import type { PageProps } from '../routes';
import { MealForm } from './MealForm';

type StoredMealProps = { mealId: string; onClose: () => void };

const StoredMeal = ({ mealId, onClose }: StoredMealProps) => {
  const { data: meal, error, isPending, refetch } = useMealToEdit(mealId);
  if (meal) return <MealForm opened={meal} />;
  return (
    <Page title="Edit meal" modal onBack={onClose}>
      {isPending && <WaitingView label="Loading the meal" />}
      {error && <FailureView title="The meal could not be loaded" detail={explain(error)} onRetry={refetch} />}
      {meal === null && <MessageView title="This meal has been deleted." />}
    </Page>
  );
};

export const MealEditorPage = ({ navigation, route: { params } }: PageProps<'MealEditor'>) => {
  if ('mealId' in params) return <StoredMeal key={params.mealId} mealId={params.mealId} onClose={navigation.goBack} />;
  const { time, readingId } = params;
  return <MealForm key={time} opened={newMealAt(time, readingId)} />;
};
