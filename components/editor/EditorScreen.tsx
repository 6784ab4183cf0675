import type { ReactElement, ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Screen, SCREEN_STYLES } from '@/components/Screen';
import { ScreenScrollView } from '@/components/ScreenScrollView';

import { LeaveGuard } from './LeaveGuard';
import type { EditorControls } from './use-editor';

interface Props {
  title: string;
  saveLabel: string;
  editor: EditorControls;
  headerAction?: ReactNode;
  children: ReactNode;
}

export function EditorScreen({ title, saveLabel, editor, headerAction, children }: Props): ReactElement {
  return (
    <Screen
      title={title}
      navigation="close"
      headerAction={headerAction}
      footer={
        <Button
          label={saveLabel}
          icon="checkmark"
          isLoading={editor.isSaving}
          onPress={editor.submit}
          style={SCREEN_STYLES.fill}
        />
      }
    >
      <ScreenScrollView>{children}</ScreenScrollView>
      <LeaveGuard isEnabled={editor.hasUnsavedChanges} />
    </Screen>
  );
}
