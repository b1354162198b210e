import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from './announce';
import type { Icon } from './icon';
import { Stack } from './Stack';
import { Text } from './Text';
import { TextLink } from './TextLink';
import { corner, space, tones } from './tokens';

const KINDS = {
  info: { ...tones.moving, icon: Info },
  good: { ...tones.good, icon: CircleCheck },
  warning: { ...tones.waiting, icon: TriangleAlert },
  trouble: { ...tones.trouble, icon: CircleAlert },
};

interface Props {
  kind: keyof typeof KINDS;
  message: string;
  title?: string;
  icon?: Icon;
  /** Its test id is `<testID>-action`. */
  action?: { label: string; onPress: () => void };
  /** It does not scroll, so large text must leave room for the page. */
  pinned?: boolean;
  testID?: string;
  children?: ReactNode;
}

export function Notice({
  kind,
  title,
  message,
  icon,
  action,
  pinned,
  testID = 'notice',
  children,
}: Props): ReactElement {
  const look = KINDS[kind];
  const Glyph = icon ?? look.icon;
  useAnnouncement(title ? `${title}. ${message}` : message);
  return (
    <Stack
      gap="none"
      role={kind === 'trouble' ? 'alert' : 'status'}
      aria-live={kind === 'trouble' ? 'assertive' : 'polite'}
      testID={testID}
      style={[styles.notice, { backgroundColor: look.fill }]}
    >
      <Glyph size={20} color={look.text} />
      <View style={styles.words}>
        {title && (
          <Text variant="strong" color={look.text}>
            {title}
          </Text>
        )}
        <Text color={look.text} maxFontSizeMultiplier={pinned ? 1.3 : undefined}>
          {message}
        </Text>
        {children}
        {action && (
          <View style={styles.action}>
            <TextLink {...action} color={look.text} testID={`${testID}-action`} />
          </View>
        )}
      </View>
    </Stack>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: space.sm, padding: space.md, borderRadius: corner.card },
  words: { flex: 1, gap: 2 },
  action: { alignItems: 'flex-start', marginTop: -space.xs, marginBottom: -space.md },
});
