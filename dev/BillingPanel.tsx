import { useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { applyOpacity, createStylesHook } from '@/components/theme';
import { RADII, SPACING, TOUCH_TARGET } from '@/constants/theme';

import { BillingControls } from './BillingControls';

/** Controls the fake store and the dev server's entitlement. Collapsed, it is a handle in the right margin. */
export function BillingPanel(): ReactElement {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View testID="billing-panel" style={isOpen ? styles.scrim : styles.anchor}>
      {isOpen ? (
        <BillingControls onClose={() => setIsOpen(false)} />
      ) : (
        <Pressable
          role="button"
          aria-label="Fake billing"
          onPress={() => setIsOpen(true)}
          style={styles.handle}
        >
          <View style={styles.grip} />
        </Pressable>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  anchor: { position: 'absolute', top: '24%', right: 0 },
  // No wider than the margin that every screen leaves beside its controls.
  handle: { width: SPACING.lg, height: TOUCH_TARGET, alignItems: 'flex-end' },
  grip: {
    flex: 1,
    width: 5,
    borderTopLeftRadius: RADII.sm,
    borderBottomLeftRadius: RADII.sm,
    backgroundColor: applyOpacity(colors.textMuted, 0.5),
  },
  scrim: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xxxl,
    backgroundColor: colors.scrim,
  },
}));
