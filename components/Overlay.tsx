import { useId, useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

interface OverlayEntry {
  content: ReactNode;
  isHidden: boolean;
}

const useOverlayStore = create<Record<string, OverlayEntry>>(() => ({}));

interface OverlayProps {
  children: ReactNode;
  /** Keeps the children mounted, with their state, but out of sight. */
  isHidden: boolean;
}

/**
 * Renders its children in the `OverlayHost`, above the tab bar. Unlike native modals, one overlay can
 * replace another in the same frame, and flash messages stay on top. Children see the host's contexts.
 */
export function Overlay({ children, isHidden }: OverlayProps): null {
  const id = useId();
  useLayoutEffect(() => {
    useOverlayStore.setState({ [id]: { content: children, isHidden } });
  }, [id, children, isHidden]);
  useLayoutEffect(
    () => () => useOverlayStore.setState(({ [id]: _removed, ...remaining }) => remaining, true),
    [id],
  );
  return null;
}

export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const entries = Object.entries(useOverlayStore());
  return (
    <View style={styles.fill}>
      {/* Otherwise `aria-hidden` toggles view flattening, which detaches the native stack for each overlay. */}
      <View
        collapsable={false}
        style={styles.fill}
        aria-hidden={entries.some(([, entry]) => !entry.isHidden)}
      >
        {children}
      </View>
      {entries.map(([id, { content, isHidden }]) => (
        <View key={id} style={[StyleSheet.absoluteFill, isHidden && styles.hidden]}>
          {content}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, hidden: { display: 'none' } });
