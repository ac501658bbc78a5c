import Banner from '../components/Banner';

export default function QuotaNotice({ onUpgrade }: { onUpgrade: () => void }) {
  return (
    <Banner
      tone="warning"
      message="You've used this month's free saves."
      actions={[{ label: 'Upgrade', onPress: onUpgrade }]}
    />
  );
}
