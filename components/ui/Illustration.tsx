import { View } from 'react-native';

import { PlantPicture } from '@/components/plants/PlantPicture';
import { BUNDLED_PLANTS } from '@/services/catalogue/catalogue';
import { PLAN_COLORS } from '@/services/drawing/ink';

import { Icon, type IconName } from './Icon';
import { RADIUS, themedStyles } from './theme';

const PLANTS = BUNDLED_PLANTS.filter(({ id }) =>
  ['tomato', 'carrot', 'lettuce', 'cabbage', 'strawberry', 'marigold'].includes(id),
);
const PLANT_PX = 54;
const TIMBER_PX = 7;

/** A little planted bed, with an icon that says what the empty screen is about. */
export function Illustration({ icon }: { readonly icon?: IconName }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.bed}>
      {PLANTS.map((plant) => (
        <PlantPicture key={plant.id} plant={plant} size={PLANT_PX} />
      ))}
      {icon && (
        <View style={styles.badge}>
          <Icon name={icon} size={26} color="primary" />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bed: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    width: 3 * PLANT_PX + 2 * TIMBER_PX + 10,
    marginBottom: 20,
    paddingVertical: 4,
    borderWidth: TIMBER_PX,
    borderRadius: 6,
    borderColor: PLAN_COLORS.timber,
    backgroundColor: PLAN_COLORS.soil,
  },
  badge: {
    position: 'absolute',
    right: -26,
    bottom: -24,
    padding: 10,
    borderRadius: RADIUS.pill,
    borderWidth: 3,
    borderColor: colors.background,
    backgroundColor: colors.tint,
  },
}));
