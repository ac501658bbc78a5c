import { StyleSheet, View } from 'react-native';
import { useBilling } from '../../api/billing';
import { STORE_NAMES } from '../../billing/storeDetails';
import Button from '../../components/Button';
import Text from '../../components/Text';
import { useOpenLink } from '../../components/useOpenLink';
import { useDeviceServices } from '../../device/deviceServices';
import { spacing } from '../../theme';

export default function RenewalTerms() {
  const { store } = useDeviceServices().billing;
  const { legalLinks, subscription } = useBilling().data ?? {};
  const openLink = useOpenLink();

  return (
    <View style={styles.terms}>
      <Text variant="caption" color="textMuted" align="center">
        You pay through {STORE_NAMES[subscription?.store ?? store]}. Pro renews
        automatically for the same period unless you cancel there at least 24
        hours before the period ends. If Pro ends, everything you saved stays
        yours.
      </Text>
      {legalLinks && (
        <View style={styles.links}>
          <Button
            variant="text"
            label="Terms of use"
            onPress={() => openLink(legalLinks.termsUrl)}
          />
          <Button
            variant="text"
            label="Privacy policy"
            onPress={() => openLink(legalLinks.privacyPolicyUrl)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  terms: { paddingHorizontal: spacing.sm, paddingTop: spacing.sm },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.md,
  },
});
