import type { ComponentType } from 'react';

/** Import each as `lucide-react-native/icons/<name>`: the package's index would bundle them all. */
export type Icon = ComponentType<{ size?: number; color?: string; strokeWidth?: number }>;
