import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Text, type TextProps } from './Text';

export function FieldError({
  message,
  ...props
}: TextProps & { message: string | undefined }): ReactNode {
  // Unlike a browser, neither phone announces an `alert` when it appears.
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <Text role="alert" variant="caption" weight={600} color="danger" {...props}>
      {message}
    </Text>
  );
}
