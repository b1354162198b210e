import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactElement, useState } from 'react';
import { useSupportDraft } from '../../data/account-support';
import { useUser } from '../../data/auth';
import { useParams } from '../../data/navigation';
import { NothingHere } from '../../kit/NothingHere';
import { Skeleton } from '../../kit/Skeleton';
import { Screen } from '../../components/Screen';
import { SupportComposer } from './SupportComposer';

export function SupportScreen(): ReactElement {
  const user = useUser();
  const { tripId, parcelId, orderId } = useParams('Support') ?? {};
  const draft = useSupportDraft(user?.id);
  const [sent, setSent] = useState(false);
  if (user && draft && !sent) {
    // What the user came from goes before what an earlier draft was about.
    const topic = tripId ? { tripId, parcelId } : orderId ? { orderId } : draft.topic;
    return <SupportComposer draft={{ ...draft, topic }} replyTo={user.email} onSent={() => setSent(true)} />;
  }
  return (
    <Screen title="Support" testID="support-screen">
      {user && sent ? (
        <NothingHere
          icon={CircleCheck}
          title="Message sent"
          message={`A person will read it and reply to ${user.email}.`}
          testID="support-sent"
        />
      ) : (
        <Skeleton label="Loading your message" />
      )}
    </Screen>
  );
}
