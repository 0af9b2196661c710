import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { Dialog } from '@/components/ui/Dialog';
import { TextField } from '@/components/ui/Field';
import { useOverlay } from '@/components/ui/Overlay';
import { useFormat } from '@/contexts/format';
import { useChangeGarden } from '@/hooks/useGarden';
import { bedNameForm } from '@/services/forms/bed';
import { renameBed } from '@/services/garden/beds';
import type { Bed } from '@/services/model/bed';

export function RenameBedDialog({ bed }: { readonly bed: Bed }) {
  const format = useFormat();
  const { t } = format;
  const { close } = useOverlay();
  const changeGarden = useChangeGarden();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(bedNameForm(format)),
    defaultValues: { name: bed.name },
  });
  const save = handleSubmit(({ name }) => {
    changeGarden(renameBed(bed.id, name));
    close();
  });
  return (
    <Dialog title={t('beds.rename')} actions={[{ label: t('common.save'), onPress: save }]}>
      <TextField
        control={control}
        name="name"
        label={t('beds.name')}
        autoFocus
        selectTextOnFocus
        onSubmitEditing={save}
      />
    </Dialog>
  );
}
