import DateTimePicker from '@react-native-community/datetimepicker';
import { StyleSheet } from 'react-native';
import { palette } from '@/styles/tokens';
import type { DateTimeFieldProps } from './date-time.types';
import { PickerButton } from './PickerButton';

/** iOS's compact picker. It cannot be empty, so a button stands in until there is a value. */
export const DateTimeInput = (props: DateTimeFieldProps) => {
  const { label, mode, value, maximum, testID, onChange } = props;
  if (value === null) return <PickerButton {...props} onPress={() => onChange(maximum)} />;
  return (
    <DateTimePicker
      accessibilityLabel={label}
      testID={testID}
      mode={mode}
      display="compact"
      themeVariant="light"
      accentColor={palette.teal}
      value={new Date(value)}
      maximumDate={new Date(maximum)}
      onValueChange={(_, date) => onChange(date.getTime())}
      style={styles.picker}
    />
  );
};

const styles = StyleSheet.create({ picker: { alignSelf: 'flex-start' } });
