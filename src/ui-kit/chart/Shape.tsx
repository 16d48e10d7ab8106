import { Path, type PathProps } from 'react-native-svg';

/** A path, or nothing where it is empty: on iOS an empty path floods the canvas with its gradient. */
export const Shape = (props: PathProps) => (props.d ? <Path pointerEvents="none" {...props} /> : null);
