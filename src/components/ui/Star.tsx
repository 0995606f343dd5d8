// An outlined eight-point star around a number or an icon.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';

import { useTranslator } from '../../i18n/TranslatorContext';
import type { Colors } from '../../theme/colors';
import { useColors } from '../../theme/ColorsContext';
import { Text } from './Text';

/** The outline of two concentric squares, one rotated by 45 degrees, in a 100 by 100 box. */
const STAR_POINTS =
  '50,2 64,16 84,16 84,36 98,50 84,64 84,84 64,84 50,98 36,84 16,84 16,64 2,50 16,36 16,16 36,16';

interface Props {
  size?: number;
  color?: keyof Colors;
  isFilled?: boolean;
  /** A number is drawn in the language's digits. */
  children?: ReactNode;
}

export function Star({ size = 44, color = 'border', isFilled, children }: Props): ReactNode {
  const colors = useColors();
  const { formatNumber } = useTranslator();

  return (
    <View style={{ width: size, height: size }}>
      <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
        <Polygon
          points={STAR_POINTS}
          fill={isFilled ? colors[color] : 'none'}
          stroke={colors[color]}
          strokeWidth={140 / size}
          strokeLinejoin="round"
        />
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.content]}>
        {typeof children === 'number' ? (
          <Text
            variant="caption"
            color={isFilled ? 'onAccent' : 'text'}
            maxFontSizeMultiplier={1.2}
          >
            {formatNumber(children)}
          </Text>
        ) : (
          children
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center' },
});
