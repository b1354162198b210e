import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { RoundButton } from './RoundButton';
import { Stack } from './Stack';
import { Text } from './Text';
import { size } from './tokens';

export interface TopBarProps {
  title?: string;
  subtitle?: string;
  onBack?: () => void;
  /** Shows a cross in place of the back arrow. */
  closes?: boolean;
  right?: ReactNode;
}

export function TopBar({ title, subtitle, onBack, closes, right }: TopBarProps): ReactElement {
  return (
    <Stack row style={{ minHeight: size.target }}>
      {onBack && (
        <RoundButton
          icon={closes ? X : ChevronLeft}
          label={closes ? 'Close' : 'Back'}
          onPress={onBack}
          testID="back"
        />
      )}
      <Stack grow gap="none">
        {title && (
          // The bar does not scroll, so its text must leave room for the page.
          <Text variant={onBack ? 'title' : 'headline'} numberOfLines={2} maxFontSizeMultiplier={1.4}>
            {title}
          </Text>
        )}
        {subtitle && (
          <Text variant="note" maxFontSizeMultiplier={1.4}>
            {subtitle}
          </Text>
        )}
      </Stack>
      {right}
    </Stack>
  );
}
