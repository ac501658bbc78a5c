import { StyleSheet, View } from 'react-native';
import Text from '../../components/Text';
import { spacing } from '../../theme';
import LegalLinks from './LegalLinks';
import { useStoreName } from './useStoreName';

export default function RenewalTerms() {
  const storeName = useStoreName();

  return (
    <View style={styles.terms}>
      <Text variant="caption" color="textMuted" align="center">
        You pay through {storeName}. Pro renews automatically for the same
        period unless you cancel there at least 24 hours before the period ends.
        If Pro ends, everything you saved stays yours.
      </Text>
      <LegalLinks />
    </View>
  );
}

const styles = StyleSheet.create({
  terms: { paddingHorizontal: spacing.sm, paddingTop: spacing.sm },
});
