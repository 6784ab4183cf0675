import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII, SPACING, TOUCH_TARGET } from '@/constants/theme';

import { useFlashPositionRequest } from '../flash-position';
import { playSelectionHaptic } from '../haptics';
import { Icon } from '../Icon';
import { HEADER_HEIGHT } from '../ScreenHeader';
import { Text } from '../Text';
import { applyOpacity, createStylesHook } from '../theme';
import { Touchable } from '../Touchable';
import { KEYPAD_LAYOUTS, type KeyDefinition, type KeypadLayoutName } from './keypad-layouts';
import { getActiveTarget, useKeypad } from './keypad-store';
import { useKeyQueue, type KeyAction } from './use-key-queue';

interface KeyProps {
  definition: KeyDefinition;
  onAction: (action: KeyAction) => void;
}

function Key({
  definition: { label, spokenLabel, icon, action, isDigit },
  onAction,
}: KeyProps): ReactElement {
  const styles = useStyles();
  const isNext = action.type === 'next';
  const functionTone = isNext ? 'onAccent' : 'accent';
  return (
    <Touchable
      aria-label={spokenLabel ?? label}
      onPress={() => onAction(action)}
      onLongPress={action.type === 'backspace' ? () => onAction({ type: 'clear' }) : undefined}
      style={[styles.key, isDigit && styles.digitKey, isNext && styles.nextKey]}
    >
      {icon ? (
        <Icon name={icon} size={24} tone="accent" />
      ) : (
        <Text
          variant="value"
          tone={isDigit ? 'default' : functionTone}
          allowFontScaling={false}
          selectable={false}
          style={isDigit ? styles.digit : styles.functionLabel}
        >
          {label}
        </Text>
      )}
    </Touchable>
  );
}

interface PanelProps {
  layoutName: KeypadLayoutName;
  onAction: (action: KeyAction) => void;
}

const KeyPanel = memo(function KeyPanel({ layoutName, onAction }: PanelProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useFlashPositionRequest('top', insets.top + HEADER_HEIGHT);
  return (
    <View
      role="group"
      aria-label="Keypad"
      style={[styles.panel, { paddingBottom: insets.bottom + SPACING.sm }]}
    >
      {KEYPAD_LAYOUTS[layoutName].map((row, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {row.map((definition) => (
            <Key key={definition.label} definition={definition} onAction={onAction} />
          ))}
        </View>
      ))}
    </View>
  );
});

/** The measurement keypad, shown while a `KeypadInput` is active. Render it after the fields. */
export function Keypad(): ReactElement | null {
  const layoutName = useKeypad((state) => getActiveTarget(state)?.layoutName);
  const pressKey = useKeypad((state) => state.pressKey);
  const focusNextField = useKeypad((state) => state.focusNextField);
  const closeKeypad = useKeypad((state) => state.closeKeypad);
  const queueAction = useKeyQueue((action) => {
    playSelectionHaptic();
    if (action.type === 'next') focusNextField();
    else if (action.type === 'hide') closeKeypad();
    else pressKey(action);
  });
  return layoutName ? <KeyPanel layoutName={layoutName} onAction={queueAction} /> : null;
}

const KEY_GAP = 5;

const useStyles = createStylesHook(({ colors, accent }) => ({
  panel: {
    gap: KEY_GAP,
    padding: SPACING.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  row: { width: '100%', maxWidth: 560, alignSelf: 'center', flexDirection: 'row', gap: KEY_GAP },
  key: {
    flex: 1,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.md,
    borderWidth: 1,
    borderColor: applyOpacity(accent, 0.18),
    backgroundColor: applyOpacity(accent, 0.08),
  },
  digitKey: { borderColor: colors.border, backgroundColor: colors.input },
  nextKey: { borderColor: accent, backgroundColor: accent },
  digit: { fontSize: 24, lineHeight: 30 },
  functionLabel: { fontSize: 17 },
}));
