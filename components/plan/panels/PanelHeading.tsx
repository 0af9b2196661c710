import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { PlantPicture } from '@/components/plants/PlantPicture';
import { Row, type RowProps } from '@/components/ui/Row';
import { useLayout } from '@/hooks/useLayout';
import type { Plant } from '@/services/model/plant';

/** Says what a panel is about. Its children are buttons at the end of the line. */
export function PanelHeading({
  plant,
  children,
  ...row
}: PropsWithChildren<Omit<RowProps, 'children'> & { readonly plant?: Plant }>) {
  const { isCramped } = useLayout();
  return (
    <View style={styles.heading}>
      <Row
        leading={plant && !isCramped && <PlantPicture plant={plant} size={42} />}
        style={[styles.row, isCramped && styles.roomyRow]}
        {...row}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', alignItems: 'center' },
  roomyRow: { flexBasis: 170 },
  row: { flexGrow: 1, flexShrink: 1, flexBasis: 120, gap: 10, paddingHorizontal: 4, paddingVertical: 2 },
});
