import { useWatch, type Control } from 'react-hook-form';
import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { layout } from '@/components/ui/theme';
import { useFormat } from '@/contexts/format';
import { useRuntime } from '@/contexts/runtime';
import type { PhotoChoice } from '@/hooks/usePhoto';
import type { PlantText } from '@/services/forms/plant';
import type { Plant } from '@/services/model/plant';

import { PhotoOrIcon } from '../PlantPicture';

interface Props {
  readonly control: Control<PlantText, unknown, Plant>;
  readonly photo: PhotoChoice;
}

export function PhotoField({ control, photo }: Props) {
  const { t } = useFormat();
  const { openSettings } = useRuntime().services;
  const category = useWatch({ control, name: 'category' });
  const toSettings = openSettings && { label: t('plants.photo.openSettings'), onPress: () => openSettings() };
  return (
    <>
      <View style={[layout.wrap, { rowGap: 8 }]}>
        <PhotoOrIcon uri={photo.uri} category={category} size={56} />
        <Button look="tonal" label={t('plants.photo.choose')} onPress={photo.pick} />
        {photo.uri && <Button look="plain" label={t('plants.photo.remove')} onPress={photo.remove} />}
      </View>
      {photo.problem && (
        <Banner
          tone="warning"
          text={t(`plants.photo.${photo.problem}`)}
          action={photo.problem === 'denied' ? toSettings : undefined}
        />
      )}
    </>
  );
}
