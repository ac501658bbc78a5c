import { StyleSheet, View } from 'react-native';
import { useBilling } from '../../api/billing';
import Button from '../../components/Button';
import { useOpenLink } from '../../components/useOpenLink';
import { spacing } from '../../theme';

/** Draws nothing unless the server has the links configured. */
export default function LegalLinks() {
  const legalLinks = useBilling().data?.legalLinks;
  const openLink = useOpenLink();

  if (!legalLinks) return null;

  return (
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
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.md,
  },
});
