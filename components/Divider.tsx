import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStylesHook } from './theme';

export function Divider(): ReactElement {
  return <View style={useStyles().line} />;
}

const useStyles = createStylesHook(({ colors }) => ({ line: { height: 1, backgroundColor: colors.border } }));
