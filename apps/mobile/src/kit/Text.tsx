import type { ReactElement } from 'react';
import { Text as PlainText, type TextProps } from 'react-native';
import { color as palette, typeScale } from './tokens';

type Variant = keyof typeof typeScale;

interface Props extends TextProps {
  variant?: Variant;
  color?: string;
  muted?: boolean;
  centred?: boolean;
}

const HEADING_LEVELS: Partial<Record<Variant, number>> = { display: 1, headline: 1, title: 1, section: 2 };

export function Text({ variant = 'body', color, muted, centred, style, ...rest }: Props): ReactElement {
  const level = HEADING_LEVELS[variant];
  return (
    <PlainText
      {...(level && { role: 'heading', 'aria-level': level })}
      {...rest}
      style={[
        { color: palette.text },
        typeScale[variant],
        muted && { color: palette.secondary },
        color !== undefined && { color },
        centred && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
