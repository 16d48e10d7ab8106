export type DateTimeFieldProps = {
  label: string;
  mode: 'date' | 'datetime';
  value: number | null;
  onChange: (time: number) => void;
  /** Limits the picker. A later time can still be typed or dialled, so the form checks it too. */
  maximum: number;
  error?: string;
  testID?: string;
};
