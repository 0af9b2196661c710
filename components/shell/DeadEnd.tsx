import { SafeAreaView } from 'react-native-safe-area-context';

import type { ButtonProps } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Page } from '@/components/ui/Screen';
import { layout, useColors } from '@/components/ui/theme';

interface Props {
  readonly title: string;
  readonly message: string;
  readonly action: ButtonProps;
}

/** Fills the window when there is nothing else to show, and offers the way out. It needs no navigator. */
export function DeadEnd(props: Props) {
  return (
    <SafeAreaView role="main" style={[layout.fill, { backgroundColor: useColors().background }]}>
      <Page>
        <EmptyState icon="alert-circle-outline" heading={1} {...props} />
      </Page>
    </SafeAreaView>
  );
}
