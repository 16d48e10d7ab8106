import { useQuery } from '@tanstack/react-query';
import { AmberNotice } from '@/components/AmberNotice';
import { useMealService } from './meals.service';
import { MEAL_QUERIES } from './meals.vm';

/** Shows until the health store takes the carbs, or until dismissed. */
export const CarbsNotice = () => {
  const service = useMealService();
  const { data: failed } = useQuery({ queryKey: [MEAL_QUERIES, 'carb-failure'], queryFn: service.hasCarbFailure });
  if (!failed) return null;
  return (
    <AmberNotice
      testID="carbs-notice"
      message="Carbs not saved to Health — check permissions"
      action={{ label: 'Dismiss', onPress: service.dismissCarbFailure }}
    />
  );
};
