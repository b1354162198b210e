import type { ComponentType } from 'react';
import { Screen } from './Screen';

export function titleOnly(title: string): ComponentType {
  return function TitleOnly() {
    return <Screen title={title} testID="title-only" />;
  };
}
