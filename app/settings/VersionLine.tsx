import { StyleSheet } from 'react-native';
import { Words } from '@/components/Words';
import { gaps, palette } from '@/styles/tokens';
import manifest from '../../package.json';

export const VersionLine = () => (
  <Words testID="app-version" size="caption" color={palette.quiet} centered style={styles.line}>
    Glucose Timeline {manifest.version}
  </Words>
);

const styles = StyleSheet.create({ line: { marginTop: gaps.md } });
