import { Icon, type IconName } from './Icon';
import { RADIUS, themedStyles } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends TouchableProps {
  readonly icon: IconName;
  readonly isTinted?: boolean;
}

export function IconButton({ icon, isTinted, style, ...rest }: Props) {
  const styles = useStyles();
  return (
    <Touchable
      style={[styles.button, isTinted && styles.tinted, rest.disabled && styles.disabled, style]}
      {...rest}
    >
      <Icon name={icon} />
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: { alignItems: 'center', borderRadius: RADIUS.pill },
  tinted: { backgroundColor: colors.tint },
  disabled: { opacity: 0.32 },
}));
