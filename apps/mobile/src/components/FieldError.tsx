import type { ReactNode } from 'react';
import { Text, type TextProps } from './Text';

export function FieldError({
  message,
  ...props
}: TextProps & { message: string | undefined }): ReactNode {
  if (!message) return null;
  return (
    <Text role="alert" variant="caption" weight={600} color="danger" {...props}>
      {message}
    </Text>
  );
}
