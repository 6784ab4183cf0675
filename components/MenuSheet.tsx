import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ProBadge } from './Badge';
import { Divider } from './Divider';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

export interface MenuItem {
  label: string;
  hint?: string;
  icon: IconName;
  isDestructive?: boolean;
  isLocked?: boolean;
  onPress: () => void;
}

interface Props {
  title: string;
  items: readonly MenuItem[];
  onClose: () => void;
}

/** A list of actions. Choosing one calls `onClose`, then the item's `onPress`. */
export function MenuSheet({ title, items, onClose }: Props): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      <View>
        {items.map((item) => (
          <View key={item.label}>
            <Divider />
            <ListRow
              title={item.label}
              subtitle={item.hint}
              icon={item.icon}
              tone={item.isDestructive ? 'error' : undefined}
              trailing={item.isLocked ? <ProBadge /> : null}
              onPress={() => {
                onClose();
                item.onPress();
              }}
            />
          </View>
        ))}
      </View>
    </Sheet>
  );
}
