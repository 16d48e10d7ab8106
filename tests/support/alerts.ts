import { act, waitFor } from '@testing-library/react-native';
import { Alert } from 'react-native';

// Stands in for the system's alert, which lies outside the rendered tree.

let shown = [];

beforeEach(() => {
  shown = [];
  Alert.alert = (title, detail, buttons, options) => shown.push({ title, detail, buttons, options });
});

export const openAlert = () => shown.at(-1);

const close = async (respond) => {
  await waitFor(() => expect(shown).toHaveLength(1));
  await act(async () => respond(shown.pop()));
};

/** Waits for an alert, and presses its button. */
export const answerAlert = (label) => close(({ buttons }) => buttons.find(({ text }) => text === label).onPress());

/** Android's Back, or a tap beside the alert. */
export const dismissAlert = () =>
  close(({ options }) => {
    expect(options.cancelable).toBe(true);
    options.onDismiss();
  });
