import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';

import { Text } from './Text';

export interface FieldProps {
  label: string;
  /** The label remains available to screen readers. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
}

/** Puts a label above a control, and its error or hint below. */
export function Field({
  label,
  isLabelHidden,
  hint,
  error,
  children,
}: PropsWithChildren<FieldProps>): ReactNode {
  useEffect(() => {
    // iOS has no live regions.
    if (error !== undefined && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(error);
  }, [error]);

  return (
    <View className="gap-2">
      {!isLabelHidden && (
        <Text weight="medium" className="px-1">
          {label}
        </Text>
      )}
      {children}
      {error !== undefined && (
        <Text variant="caption" color="notEligible" role="alert" aria-live="polite" className="px-1">
          {error}
        </Text>
      )}
      {error === undefined && hint !== undefined && (
        <Text variant="caption" color="onSurfaceVariant" className="px-1">
          {hint}
        </Text>
      )}
    </View>
  );
}
