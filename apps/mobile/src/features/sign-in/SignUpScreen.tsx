import { signUpBody } from '@luggage/core';
import type { ReactElement } from 'react';
import { useSignUp } from '../../data/auth';
import { beginSession } from '../../data/client';
import { useAppNavigation } from '../../data/navigation';
import { useAppSelector } from '../../data/store';
import { Button } from '../../kit/Button';
import { Text } from '../../kit/Text';
import { TextLink } from '../../kit/TextLink';
import { FailureNotice } from '../../components/FailureNotice';
import { useZodForm } from '../../components/form';
import { FormField } from '../../components/FormField';
import { EMAIL_INPUT, NAME_INPUT, NEW_PASSWORD_INPUT } from '../../components/input-kinds';
import { Screen } from '../../components/Screen';

export function SignUpScreen(): ReactElement {
  const navigation = useAppNavigation();
  const signUp = useSignUp();
  const booking = useAppSelector((state) => state.waitingDraft !== null);
  const form = useZodForm(signUpBody, { name: '', email: '', password: '' }, async (body) => {
    const outcome = await signUp.run({ body });
    return outcome.ok ? beginSession(outcome.data) : outcome;
  });
  return (
    <Screen
      title="Create account"
      testID="sign-up-screen"
      footer={
        <>
          <FailureNotice failure={form.failure} />
          <Button label="Create account" busy={form.busy} onPress={form.submit} testID="sign-up-submit" />
        </>
      }
    >
      <Text muted>
        {booking
          ? 'Your bags and dates are kept. Next come the addresses, and you see the total again before you pay.'
          : 'Ship luggage anywhere in the continental US, at a price that is final when you book.'}
      </Text>
      <FormField
        form={form}
        name="name"
        next="email"
        label="Full name"
        {...NAME_INPUT}
        testID="sign-up-name"
      />
      <FormField
        form={form}
        name="email"
        next="password"
        label="E-mail"
        hint="Your shipping labels are sent here"
        {...EMAIL_INPUT}
        testID="sign-up-email"
      />
      <FormField
        form={form}
        name="password"
        label="Password"
        {...NEW_PASSWORD_INPUT}
        testID="sign-up-password"
      />
      <TextLink
        label="I already have an account"
        onPress={() => navigation.popTo('SignIn')}
        testID="to-sign-in"
      />
    </Screen>
  );
}
