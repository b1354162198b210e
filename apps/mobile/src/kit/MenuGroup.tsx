import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Rule } from './Rule';
import { outlined } from './shapes';
import { Stack } from './Stack';
import { Text } from './Text';

export function MenuGroup({ title, children }: { title?: string; children: ReactNode }): ReactElement {
  return (
    <Stack gap="sm">
      {title && <Text variant="overline">{title}</Text>}
      <View style={[outlined, { overflow: 'hidden' }]}>
        {Children.toArray(children).map((child, index) => (
          <Fragment key={index}>
            {index > 0 && <Rule />}
            {child}
          </Fragment>
        ))}
      </View>
    </Stack>
  );
}
