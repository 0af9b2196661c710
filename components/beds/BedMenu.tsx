import { router } from 'expo-router';
import { useState } from 'react';

import { Overlay } from '@/components/ui/Overlay';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { useFormat } from '@/contexts/format';
import type { Bed } from '@/services/model/bed';

import { DeleteBedDialog } from './DeleteBedDialog';
import { RenameBedDialog } from './RenameBedDialog';

export function BedMenu({ bed, onClose }: { readonly bed: Bed; onClose(): void }) {
  const { t } = useFormat();
  const [step, setStep] = useState<'menu' | 'rename' | 'delete'>('menu');
  function editShape() {
    onClose();
    router.push(`/beds/${bed.id}/shape`);
  }
  return (
    <Overlay onClose={onClose}>
      {step === 'menu' && (
        <Sheet title={bed.name}>
          <Row icon="vector-square-edit" title={t('shape.edit')} onPress={editShape} />
          <Row icon="pencil-outline" title={t('beds.rename')} onPress={() => setStep('rename')} />
          <Row
            icon="trash-can-outline"
            color="danger"
            title={t('common.delete')}
            onPress={() => setStep('delete')}
          />
        </Sheet>
      )}
      {step === 'rename' && <RenameBedDialog bed={bed} />}
      {step === 'delete' && <DeleteBedDialog bed={bed} />}
    </Overlay>
  );
}
