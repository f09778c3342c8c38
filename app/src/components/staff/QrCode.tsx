import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { encode } from 'uqr';
import { makeStyles, useTheme } from '@/theme';

/** The clear margin that the QR standard asks for, in modules. */
const quietZone = 4;

interface QrCodeProps {
  text: string;
  label: string;
}

/** Text as a QR code, dark on white in either theme. */
export function QrCode({ text, label }: QrCodeProps): ReactElement {
  const { colors, size } = useTheme();
  const styles = useStyles();
  const code = encode(text, { border: quietZone, ecc: 'M' });
  const squares = code.data.flatMap((row, y) => row.map((dark, x) => (dark ? `M${x} ${y}h1v1h-1z` : '')));
  return (
    <View accessible role="img" aria-label={label} style={styles.paper}>
      <Svg width={size.qrCode} height={size.qrCode} viewBox={`0 0 ${code.size} ${code.size}`}>
        <Path d={squares.join('')} fill={colors.ink} />
      </Svg>
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  paper: { alignSelf: 'center', borderRadius: radius.md, backgroundColor: colors.paper },
}));
