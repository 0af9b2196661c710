import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { layout } from '@/components/ui/theme';
import { useFormat } from '@/contexts/format';
import { useRuntime } from '@/contexts/runtime';
import { useIsLocked } from '@/hooks/usePurchase';
import type { Purchase } from '@/services/runtime/purchase';

export function PurchaseCard({ purchase }: { readonly purchase: Purchase }) {
  const { t } = useFormat();
  const { messages } = useRuntime();
  const isLocked = useIsLocked();
  const isWaiting = useStore(purchase.isWaiting);
  const state = isLocked ? 'locked' : 'owned';
  const ask = (question: 'purchase' | 'restore') => async () =>
    messages.toast(t(`settings.purchase.${await purchase.ask(question)}`));
  return (
    <Card>
      <Row
        icon={isLocked ? 'lock-outline' : 'check-decagram-outline'}
        title={t(`settings.purchase.${state}.title`)}
        detail={t(`settings.purchase.${state}.detail`)}
        trailing={isWaiting && <ActivityIndicator aria-label={t('settings.purchase.waiting')} />}
      />
      {isLocked && (
        <View style={layout.wrap}>
          <Button label={t('settings.purchase.buy')} disabled={isWaiting} onPress={ask('purchase')} />
          <Button
            look="plain"
            label={t('settings.purchase.restore')}
            disabled={isWaiting}
            onPress={ask('restore')}
          />
        </View>
      )}
    </Card>
  );
}
