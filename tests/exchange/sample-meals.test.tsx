import { NavigationContainer } from '@react-navigation/native';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { ActionButton } from '@/components/ActionButton';
import { useSampleData } from '@/features/health/sample.vm';
import { MealServiceContext } from '@/features/meals/meals.service';
import { DatabaseContext } from '@/lib/database/database';
import { openPreferences, PreferencesContext } from '@/lib/preferences';
import { SampleNotice } from '../../app/timeline/SampleNotice';
import { content, openDevice } from '../meals/support';

jest.mock('@/features/health/sample.vm', () => jest.requireActual('@/features/health/sample.vm.web'));
jest.mock('@/components/ConfirmDialog', () => ({ ConfirmDialog: () => null }));

const TrySample = () => <ActionButton label="Try" onPress={useSampleData().show} />;
const moment = () => act(() => new Promise((resolve) => setTimeout(resolve, 20)));
const press = async (label) => {
  fireEvent.press(await screen.findByText(label));
  await moment();
};
const question = () => screen.UNSAFE_queryByType(ConfirmDialog)?.props;

/** Logs one meal before the sample and these on it, then removes the sample. */
const removeSampleAfter = async (...ids) => {
  const { database, service, entries } = await openDevice();
  await service.save('own', content());
  const forever = { gcTime: Infinity };
  render(
    <QueryClientProvider client={new QueryClient({ defaultOptions: { queries: forever, mutations: forever } })}>
      <DatabaseContext value={database}>
        <PreferencesContext value={await openPreferences(database)}>
          <MealServiceContext value={service}>
            <NavigationContainer>
              <TrySample />
              <SampleNotice />
            </NavigationContainer>
          </MealServiceContext>
        </PreferencesContext>
      </DatabaseContext>
    </QueryClientProvider>,
  );
  await moment();
  await press('Try');
  for (const id of ids) await service.save(id, content());
  await moment();
  expect(question()).toBeUndefined();
  await press('Remove');
  expect(screen.queryByTestId('sample-notice')).toBeNull();
  return async () => (await entries()).flatMap(({ id, deleted }) => (deleted ? [] : id)).sort();
};

test.each([
  ['onConfirm', ['own']],
  ['onCancel', ['a', 'b', 'own']],
])('removing the sample asks about the meals logged on it, and no others: %s', async (answer, left) => {
  const mealsLeft = await removeSampleAfter('a', 'b');
  await waitFor(() => expect(question()?.title).toBe('Delete 2 meals too?'));
  await act(async () => question()[answer]());
  await waitFor(async () => expect(await mealsLeft()).toEqual(left));
  await moment();
  expect(question()).toBeUndefined();
});

test('a sample with no meals goes without a question', async () => {
  const mealsLeft = await removeSampleAfter();
  await moment();
  expect(question()).toBeUndefined();
  expect(await mealsLeft()).toEqual(['own']);
});
