import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactNode } from 'react';
import { signOut } from '../data/client';
import { restartApp } from '../device/restart';
import { Button } from '../kit/Button';
import { NothingHere } from '../kit/NothingHere';
import { ScreenFrame } from '../kit/ScreenFrame';
import { TextLink } from '../kit/TextLink';

export class ErrorBoundary extends Component<{ children: ReactNode }, { broken: boolean }> {
  override state = { broken: false };

  static getDerivedStateFromError(): { broken: boolean } {
    return { broken: true };
  }

  override render(): ReactNode {
    if (!this.state.broken) return this.props.children;
    return (
      <ScreenFrame title="Something went wrong" testID="crash-screen">
        <NothingHere
          icon={TriangleAlert}
          title="This screen could not be shown"
          message="Your trips and orders are safe."
        >
          <Button label="Restart the app" onPress={restartApp} testID="crash-restart" />
          <TextLink
            label="Sign out and clear saved data"
            onPress={() => void signOut().then(restartApp)}
            testID="crash-sign-out"
          />
        </NothingHere>
      </ScreenFrame>
    );
  }
}
