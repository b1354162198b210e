import { signInBody } from '@luggage/core';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSignIn } from '../../data/auth';
import { beginSession } from '../../data/client';
import { useAppNavigation } from '../../data/navigation';
import { useAppSelector } from '../../data/store';
import { BrandMark } from '../../kit/BrandMark';
import { Button } from '../../kit/Button';
import { Notice } from '../../kit/Notice';
import { Rule } from '../../kit/Rule';
import { Stack } from '../../kit/Stack';
import { Text } from '../../kit/Text';
import { TextLink } from '../../kit/TextLink';
import { color, space } from '../../kit/tokens';
import { FailureNotice } from '../../components/FailureNotice';
import { useZodForm } from '../../components/form';
import { FormField } from '../../components/FormField';
import { EMAIL_INPUT, PASSWORD_INPUT } from '../../components/input-kinds';
import { Screen } from '../../components/Screen';
import { PasskeySignIn } from './PasskeySignIn';

export function SignInScreen(): ReactElement {
  const navigation = useAppNavigation();
  const signIn = useSignIn();
  const ended = useAppSelector((state) => state.endedSignIn);
  const booking = useAppSelector((state) => state.waitingDraft !== null);
  const form = useZodForm(signInBody, { email: ended?.email ?? '', password: '' }, async (body) => {
    const outcome = await signIn.run({ body });
    return outcome.ok ? beginSession(outcome.data) : outcome;
  });
  return (
    <Screen testID="sign-in-screen">
      <Stack gap="lg" style={styles.page}>
        <Stack row style={styles.brand}>
          <BrandMark size={48} />
          <Text variant="heading" maxFontSizeMultiplier={1.2} style={styles.name}>
            Luggage Shipping
          </Text>
        </Stack>
        {ended && (
          <Notice
            kind="warning"
            title="You’ve been signed out"
            message={ended.reason}
            testID="sign-in-ended"
          />
        )}
        {!ended && !booking && (
          <>
            <Stack gap="xs">
              <Text variant="display" maxFontSizeMultiplier={1.4}>
                Travel hands-free
              </Text>
              <Text muted>Skip the bag drop and the carousel: your luggage goes ahead, door to door.</Text>
            </Stack>
            <Button label="See prices" onPress={() => navigation.navigate('SeePrices')} testID="see-prices" />
            <Stack row style={styles.divider}>
              <Stack grow>
                <Rule />
              </Stack>
              <Text variant="note" style={{ flexShrink: 1 }}>
                or sign in
              </Text>
              <Stack grow>
                <Rule />
              </Stack>
            </Stack>
          </>
        )}
        {!ended && booking && <Text variant="title">Sign in to book your trip</Text>}
        <FormField
          form={form}
          name="email"
          next="password"
          label="E-mail"
          {...EMAIL_INPUT}
          testID="sign-in-email"
        />
        <FormField
          form={form}
          name="password"
          label="Password"
          {...PASSWORD_INPUT}
          testID="sign-in-password"
        />
        <FailureNotice failure={form.failure} />
        <Stack style={styles.buttons}>
          <Button
            label="Sign in"
            kind={ended || booking ? 'filled' : 'outlined'}
            busy={form.busy}
            onPress={form.submit}
            testID="sign-in-submit"
          />
          <PasskeySignIn />
        </Stack>
        <Stack row spread wrap>
          <TextLink
            label="Create account"
            onPress={() => navigation.navigate('SignUp')}
            testID="to-sign-up"
          />
          <TextLink
            label="Forgot password?"
            color={color.secondary}
            onPress={() => navigation.navigate('ResetPassword')}
            testID="to-reset-password"
          />
        </Stack>
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { width: '100%', maxWidth: 440, alignSelf: 'center', paddingHorizontal: space.sm },
  brand: { paddingBottom: space.sm },
  name: { flex: 1, textTransform: 'uppercase', fontWeight: '700', letterSpacing: 1.6 },
  divider: { marginTop: space.xs },
  buttons: { marginTop: space.sm },
});
