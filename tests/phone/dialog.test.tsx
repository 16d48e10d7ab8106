import { act, render, screen } from '@testing-library/react-native';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { answerAlert, openAlert } from '../support/alerts';

jest.useFakeTimers();

const question = (onConfirm) => (
  <ConfirmDialog title="Delete?" detail="It goes." confirmLabel="Delete" onConfirm={onConfirm} onCancel={() => {}} />
);
const pass = (ms) => act(() => jest.advanceTimersByTime(ms));

test('a question waits out a double tap, is asked once, and answers to the latest render', async () => {
  const [stale, latest] = [jest.fn(), jest.fn()];
  render(question(stale));
  pass(250);
  expect(openAlert()).toBeUndefined();
  pass(1000);
  screen.rerender(question(latest));
  pass(1000);
  await answerAlert('Delete');
  expect([stale.mock.calls.length, latest.mock.calls.length]).toEqual([0, 1]);
});

test('an alert that outlives its question does nothing', async () => {
  const onConfirm = jest.fn();
  render(question(onConfirm));
  pass(1000);
  screen.unmount();
  await answerAlert('Delete');
  expect(onConfirm).not.toHaveBeenCalled();
});
