import { router } from 'expo-router';
import { useMemo } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/canvas/Badge';
import { HeadedList } from '@/components/ui/HeadedList';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Screen, usePageStyle } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { layout } from '@/components/ui/theme';
import { useFormat } from '@/contexts/format';
import { useCatalogue, useChangeGarden, useGarden } from '@/hooks/useGarden';
import { explanationOf, pairingOf } from '@/services/catalogue/pairings';
import { sortBy } from '@/services/collections';
import { setFavourite } from '@/services/garden/plants';
import type { Pairing } from '@/services/model/pairing';
import type { Plant } from '@/services/model/plant';

import { PlantDates } from './PlantDates';
import { PlantFacts } from './PlantFacts';
import { PlantPicture } from './PlantPicture';
import { PlantRoute } from './PlantRoute';

function PlantActions({ plant }: { readonly plant: Plant }) {
  const { t } = useFormat();
  const changeGarden = useChangeGarden();
  const isFavourite = useGarden(({ settings }) => settings.favouritePlantIds?.includes(plant.id));
  return (
    <>
      {plant.isCustom && (
        <IconButton
          icon="pencil-outline"
          label={t('plants.form.edit')}
          onPress={() => router.push(`/plants/${plant.id}/edit`)}
        />
      )}
      <IconButton
        icon={isFavourite ? 'heart' : 'heart-outline'}
        isTinted={isFavourite}
        label={t(isFavourite ? 'plants.unfavourite' : 'plants.favourite')}
        onPress={() => changeGarden(setFavourite(plant.id, !isFavourite))}
      />
    </>
  );
}

const kindOf = ({ pairing }: { other: Plant; pairing: Pairing }) => pairing.kind;

function PlantDetail({ plant }: { readonly plant: Plant }) {
  const format = useFormat();
  const { t } = format;
  const catalogue = useCatalogue();
  const lines = useMemo(() => {
    const neighbours = format.byName(catalogue.plants).flatMap((other) => {
      const pairing = pairingOf(plant, other);
      const isInherited =
        other.parentSpeciesId && pairing === pairingOf(plant, catalogue.get(other.parentSpeciesId));
      return pairing && !isInherited ? { other, pairing } : [];
    });
    return sortBy(neighbours, ({ pairing }) => (pairing.kind === 'good' ? 0 : 1));
  }, [catalogue, plant, format]);

  return (
    <Screen title={format.plant(plant)}>
      <Header title={format.plant(plant)}>{!plant.isDeleted && <PlantActions plant={plant} />}</Header>
      <HeadedList
        items={lines}
        groupOf={kindOf}
        headingOf={(kind) => t(`plants.neighbours.${kind}`)}
        tabIndex={0}
        keyOf={({ other }) => other.id}
        initialNumToRender={3}

        contentContainerStyle={usePageStyle()}
        ListHeaderComponent={
          <View style={layout.stack}>
            <PlantFacts plant={plant} />
            <PlantDates plant={plant} />
            <Text variant="caption" color="muted">
              {t('plants.guidance')}
            </Text>
          </View>
        }
        rowOf={(item) => (
          <Row
            title={format.plant(item.other)}
            detail={explanationOf(item.pairing, format.language)}
            leading={<PlantPicture plant={item.other} />}
            trailing={<Badge kind={item.pairing.kind} />}
            onPress={() => router.push(`/plants/${item.other.id}`)}
          />
        )}
      />
    </Screen>
  );
}

export const PlantDetailScreen = () => <PlantRoute screen={PlantDetail} />;
