import { useState, type ComponentProps, type ReactElement } from 'react';

import { IconButton } from '@/components/IconButton';
import { TextField } from '@/components/TextField';

export function PasswordField(props: ComponentProps<typeof TextField>): ReactElement {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="go"
      {...props}
      secureTextEntry={!isVisible}
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={`${isVisible ? 'Hide' : 'Show'} ${props.label.toLowerCase()}`}
          variant="plain"
          tone="muted"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
    />
  );
}
