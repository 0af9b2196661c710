import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Overlay } from '@/components/ui/Overlay';
import { useFormat } from '@/contexts/format';
import { useCustomPlant } from '@/hooks/useCustomPlant';
import type { Plant } from '@/services/model/plant';

export function DeletePlant({ plant, onDelete }: { readonly plant: Plant; onDelete(): void }) {
  const format = useFormat();
  const { t } = format;
  const { usesCount, endUse } = useCustomPlant(plant);
  const [isAsking, setAsking] = useState(false);
  const name = format.plant(plant);
  function confirm() {
    setAsking(false);
    onDelete();
  }
  return (
    <>
      <Button
        look="danger"
        icon="trash-can-outline"
        label={t('plants.remove.action')}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <Overlay onClose={() => setAsking(false)}>
          {usesCount ? (
            <Dialog
              title={t('plants.remove.inUse', { name })}
              message={t('plants.remove.finishFirst', { count: usesCount })}
              actions={[{ label: t('plants.remove.finish'), onPress: endUse }]}
            />
          ) : (
            <Dialog
              title={t('common.deleteNamed', { name })}
              message={t('plants.remove.message')}
              actions={[{ label: t('common.delete'), look: 'danger', onPress: confirm }]}
            />
          )}
        </Overlay>
      )}
    </>
  );
}
