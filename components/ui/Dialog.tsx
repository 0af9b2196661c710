import type { PropsWithChildren } from 'react';
import { ScrollView, View } from 'react-native';

import { useFormat } from '@/contexts/format';
import { useLayout } from '@/hooks/useLayout';

import { Button, type ButtonProps } from './Button';
import { Entrance } from './Entrance';
import { useOverlay } from './Overlay';
import { BAR_TEXT_SCALE, MaxTextScale, Text } from './Text';
import { RADIUS, themedStyles } from './theme';

interface Props extends PropsWithChildren {
  readonly title: string;
  readonly message?: string;
  /** The main one comes last. */
  readonly actions: readonly ButtonProps[];
  readonly cancelLabel?: string;
}

export function Dialog({ title, message, actions, cancelLabel, children }: Props) {
  const { t } = useFormat();
  const { titleId, close } = useOverlay();
  const styles = useStyles();
  const { isShort } = useLayout();
  return (
    <Entrance style={styles.dialog}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
        <MaxTextScale value={BAR_TEXT_SCALE}>
          <Text id={titleId} variant="title" heading={2}>
            {title}
          </Text>
        </MaxTextScale>
        {message && <Text color="muted">{message}</Text>}
        {children}
      </ScrollView>
      <MaxTextScale value={BAR_TEXT_SCALE}>
        <View style={[styles.actions, actions.length > 1 && !isShort ? styles.stacked : styles.inLine]}>
          <Button look="plain" label={cancelLabel ?? t('common.cancel')} onPress={close} />
          {actions.map((action) => (
            <Button key={action.label} {...action} />
          ))}
        </View>
      </MaxTextScale>
    </Entrance>
  );
}

const useStyles = themedStyles((colors) => ({
  dialog: {
    alignSelf: 'center',
    width: '90%',
    maxWidth: 420,
    maxHeight: '90%',
    marginVertical: 'auto',
    borderRadius: RADIUS.panel,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  body: { gap: 12, padding: 22, paddingBottom: 6 },
  actions: { gap: 8, padding: 22, paddingTop: 12 },
  inLine: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
  stacked: { flexDirection: 'column-reverse' },
}));
