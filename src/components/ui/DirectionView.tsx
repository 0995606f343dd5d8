// Sets the layout direction of its subtree, with no restart.
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

interface Props extends ViewProps {
  isRightToLeft: boolean;
}

export function DirectionView({ isRightToLeft, style, ...props }: Props): ReactNode {
  const direction = isRightToLeft ? 'rtl' : 'ltr';
  // react-native-web resolves start and end from the `dir` prop; React Native ignores it.
  const webProps = { dir: direction };

  return <View {...props} {...webProps} style={[style, { direction }]} />;
}
