import type { ComponentProps } from 'react';
import QueryFallback from './QueryFallback';
import Screen from './Screen';
import ScreenHeader from './ScreenHeader';

interface Props extends ComponentProps<typeof QueryFallback> {
  title?: string;
}

/** The early return of a stack screen whose `query` has no data. */
export default function FallbackScreen({ title, ...fallbackProps }: Props) {
  return (
    <Screen header={<ScreenHeader title={title} />}>
      <QueryFallback {...fallbackProps} />
    </Screen>
  );
}
