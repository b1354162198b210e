import type { ReactElement } from 'react';
import { StyleSheet, Text as PlainText, type TextProps } from 'react-native';
import { liveRegion } from './announce';
import { color as palette, typeScale } from './tokens';

type Variant = keyof typeof typeScale;

interface Props extends TextProps {
  variant?: Variant;
  color?: string;
  muted?: boolean;
  centred?: boolean;
  'aria-live'?: 'polite' | 'assertive';
}

const HEADING_LEVELS: Partial<Record<Variant, number>> = { display: 1, headline: 1, title: 1, section: 2 };

const PROSE: Variant[] = ['body', 'note', 'small'];

/** A word joiner keeps "e-mail" on one line. */
const unbroken = (sentence: string): string => sentence.replaceAll(' e-mail', ' e-\u2060mail');

export function Text({
  variant = 'body',
  color,
  muted,
  centred,
  style,
  children,
  ...rest
}: Props): ReactElement {
  const level = HEADING_LEVELS[variant];
  return (
    <PlainText
      {...(level && { role: 'heading', 'aria-level': level })}
      {...rest}
      {...liveRegion(rest)}
      style={[
        styles.text,
        variants[variant],
        muted && styles.muted,
        color !== undefined && { color },
        centred && styles.centred,
        style,
      ]}
    >
      {typeof children === 'string' && PROSE.includes(variant) ? unbroken(children) : children}
    </PlainText>
  );
}

const variants = StyleSheet.create(typeScale);

const styles = StyleSheet.create({
  // A browser would otherwise let a long word, such as an e-mail address, push its row off the page.
  text: { color: palette.text, minWidth: 0 },
  muted: { color: palette.secondary },
  centred: { textAlign: 'center' },
});
