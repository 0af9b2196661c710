import { Path, type PathProps } from 'react-native-svg';

export const renderPath = (id: string, props: PathProps) => <Path testID={id} {...props} />;
